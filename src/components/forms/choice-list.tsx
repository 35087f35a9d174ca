import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RowGroup } from '../layout/row-group';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

export type Choice<Value> = {
    value: Value;
    label: string;
    description?: string;
    illustration?: ReactNode;
};

export type ChoiceListProps<Value> = {
    label: string;
    choices: Choice<Value>[];
    selectedValue: Value;
    onSelect(value: NoInfer<Value>): void;
};

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        minHeight: theme.space(14),
        paddingVertical: theme.space(3),
    },
    texts: { flex: 1 },
    indicator: (isSelected: boolean) => ({
        width: theme.space(7),
        height: theme.space(7),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        borderWidth: 1.5,
        borderColor: isSelected ? theme.colors.accentOutline : theme.colors.border,
        backgroundColor: isSelected ? theme.colors.accent : theme.colors.surface,
    }),
}));

export function ChoiceList<Value extends string | number>({
    label,
    choices,
    selectedValue,
    onSelect,
    hasCard,
}: ChoiceListProps<Value> & { hasCard?: boolean }): ReactElement {
    return (
        <RowGroup role="radiogroup" aria-label={label} hasCard={hasCard}>
            {choices.map((choice) => {
                const isSelected = choice.value === selectedValue;
                return (
                    <Touchable
                        key={choice.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(choice.value)}
                        style={styles.row}
                    >
                        {choice.illustration}
                        <View style={styles.texts}>
                            <Text variant="bodyStrong">{choice.label}</Text>
                            {choice.description !== undefined && (
                                <Text variant="caption" color="textMuted">
                                    {choice.description}
                                </Text>
                            )}
                        </View>
                        <View style={styles.indicator(isSelected)}>
                            {isSelected && <Icon icon={Check} size={18} color="onAccent" />}
                        </View>
                    </Touchable>
                );
            })}
        </RowGroup>
    );
}
