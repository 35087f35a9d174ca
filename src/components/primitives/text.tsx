import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorToken, TextVariant } from '@/theme/tokens';

import { useFontScale } from './font-scale';

type TextAlign = 'left' | 'center' | 'right';

type TextProps = Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> & {
    variant?: TextVariant;
    color?: ColorToken;
    align?: TextAlign;
    /** Gives every digit the same width, for figures that change. */
    isTabular?: boolean;
    maxFontScale?: number;
};

/** Large styles scale less than body text, as they do in both systems' own type ramps. */
const VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1,
    title: 1.3,
    heading: 1.7,
    cardTitle: 1.8,
};

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, fontScale: number, color: string, textAlign: TextAlign) => ({
        ...theme.typography[variant],
        fontSize: theme.typography[variant].fontSize * fontScale,
        lineHeight: theme.typography[variant].lineHeight * fontScale,
        color,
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
    maxFontScale,
    style,
    ...textProps
}: TextProps): ReactElement {
    const fontScale = useFontScale(maxFontScale ?? VARIANT_FONT_SCALES[variant]);
    // A theme change must render: the themes swap `text` and `background`, so after a native-only
    // update React would see a later change between those two tokens as no change.
    const { colors } = useUnistyles().theme;

    return (
        <NativeText
            allowFontScaling={false}
            style={[
                styles.text(variant, fontScale, colors[color], align),
                isTabular && styles.tabular,
                style,
            ]}
            {...textProps}
        />
    );
}
