import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorToken, TextVariant } from '@/theme/tokens';

type TextAlign = 'left' | 'center' | 'right';

type TextProps = NativeTextProps & {
    variant?: TextVariant;
    color?: ColorToken;
    align?: TextAlign;
    /** Gives every digit the same width, for figures that change. */
    isTabular?: boolean;
};

export const MAX_FONT_SCALE = 2;
/** The limit for text that is fixed on screen, where it takes space from the scrolling content. */
export const FIXED_MAX_FONT_SCALE = 1.3;

/** Lowers the limit on system text scaling for a subtree that cannot scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Large styles scale less than body text, as they do in both systems' own type ramps. */
const VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1,
    title: 1.3,
    heading: 1.7,
    cardTitle: 1.8,
};

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorToken, textAlign: TextAlign) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
        textAlign,
        flexShrink: 1,
    }),
    tabular: { fontVariant: ['tabular-nums'] },
}));

export function Text({
    variant = 'body',
    color = 'text',
    align = 'left',
    isTabular = false,
    style,
    ...textProps
}: TextProps): ReactElement {
    const maxFontScale = Math.min(
        use(MaxFontScaleContext),
        VARIANT_FONT_SCALES[variant] ?? Infinity,
    );

    return (
        <NativeText
            maxFontSizeMultiplier={maxFontScale}
            style={[styles.text(variant, color, align), isTabular && styles.tabular, style]}
            {...textProps}
        />
    );
}
