import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { splitPromptText, type PromptLayout } from './prompt-layout';
import { PROMPT_LETTER_SPACING_EM } from './text-width';

type PromptTextProps = {
    text: string;
    layout: PromptLayout;
    upperColor: string;
    lowerColor: string;
};

const styles = StyleSheet.create((theme) => ({
    text: (fontSize: number, color: string) => ({
        color,
        fontFamily: theme.fonts.extraBold,
        fontSize,
        lineHeight: fontSize * 1.15,
        letterSpacing: fontSize * PROMPT_LETTER_SPACING_EM,
        textAlign: 'center',
        // Negative letter spacing would clip the last glyph.
        paddingHorizontal: -fontSize * PROMPT_LETTER_SPACING_EM,
        // The line box is taller than the panel's text area, although its glyphs fit.
        marginVertical: -fontSize / 4,
    }),
    lowerLine: (color: string) => ({ color }),
}));

export function PromptText({
    text,
    layout,
    upperColor,
    lowerColor,
}: PromptTextProps): ReactElement {
    const lines = splitPromptText(text, layout.lineCount);

    return (
        <Text
            testID="prompt-text"
            allowFontScaling={false}
            style={styles.text(layout.fontSize, upperColor)}
        >
            {lines[0]}
            {lines.length > 1 && (
                <Text style={styles.lowerLine(lowerColor)}>{`\n${lines[1]}`}</Text>
            )}
        </Text>
    );
}
