import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit for text that is fixed on screen, where it takes space from the scrolling content. */
export const FIXED_MAX_FONT_SCALE = 1.3;

/** The limit on system text scaling. A subtree that cannot scroll provides a lower one. */
export const MaxFontScaleContext = createContext(2);

/**
 * The system's text scale, up to `maxFontScale` and the subtree's limit. The app applies it itself,
 * because Android's `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function useFontScale(maxFontScale = Infinity): number {
    return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext), maxFontScale);
}
