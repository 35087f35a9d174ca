import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useFontScale } from '../primitives/font-scale';

const styles = StyleSheet.create((theme) => ({
    input: (isFocused: boolean, fontScale: number) => ({
        minHeight: theme.space(14),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(3),
        borderRadius: theme.radius.field,
        borderWidth: 1.5,
        borderColor: isFocused ? theme.colors.text : theme.colors.border,
        backgroundColor: theme.colors.background,
        color: theme.colors.text,
        fontFamily: theme.fonts.regular,
        fontSize: theme.typography.body.fontSize * fontScale,
    }),
}));

export function TextField({
    style,
    ...inputProps
}: Omit<TextInputProps, 'onFocus' | 'onBlur'>): ReactElement {
    const { theme } = useUnistyles();
    const fontScale = useFontScale();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <TextInput
            keyboardAppearance={theme.keyboardAppearance}
            placeholderTextColor={theme.colors.textMuted}
            allowFontScaling={false}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input(isFocused, fontScale), style]}
            {...inputProps}
        />
    );
}
