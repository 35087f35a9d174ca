import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Stepper } from '@/components/forms/stepper';
import type { NumberField } from '@/components/forms/use-number-field';
import { Text } from '@/components/primitives/text';

type NumberInputProps = {
    label: string;
    unit: string;
    /** The committed value, formatted. */
    valueText: string;
    step: number;
    field: NumberField;
    testID: string;
};

const styles = StyleSheet.create((theme) => ({
    value: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: theme.space(2),
    },
    input: {
        width: theme.space(21),
        height: theme.minTouchSize,
        padding: 0,
        borderBottomWidth: 2,
        borderColor: theme.colors.border,
        color: theme.colors.text,
        fontFamily: theme.fonts.extraBold,
        fontSize: theme.typography.title.fontSize,
        fontVariant: ['tabular-nums'],
        textAlign: 'center',
    },
}));

export function NumberInput({
    label,
    unit,
    valueText,
    step,
    field,
    testID,
}: NumberInputProps): ReactElement {
    const { theme } = useUnistyles();

    return (
        <Stepper label={label} onStep={(direction) => field.addToValue(direction * step)}>
            <View style={styles.value}>
                <TextInput
                    testID={testID}
                    aria-label={`${label}, ${unit}`}
                    inputMode={Number.isInteger(step) ? 'numeric' : 'decimal'}
                    enterKeyHint="done"
                    keyboardAppearance={theme.keyboardAppearance}
                    allowFontScaling={false}
                    selectTextOnFocus
                    value={field.typedText ?? valueText}
                    onChangeText={field.changeText}
                    onBlur={field.commitText}
                    style={styles.input}
                />
                <Text aria-hidden color="textMuted" maxFontScale={1.7}>
                    {unit}
                </Text>
            </View>
        </Stepper>
    );
}
