import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

type SegmentedControlProps<Value> = {
    label: string;
    segments: { value: Value; label: string; accessibleName?: string }[];
    selectedValue: Value;
    onSelect(value: Value): void;
};

const styles = StyleSheet.create((theme) => ({
    track: (isStacked: boolean) => ({
        flexDirection: isStacked ? 'column' : 'row',
        padding: theme.space(1),
        borderRadius: theme.space(7),
        backgroundColor: theme.colors.surfaceRaised,
    }),
    segment: (isSelected: boolean) => ({
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.space(1),
        borderRadius: theme.radius.pill,
        backgroundColor: isSelected ? theme.colors.text : theme.colors.surfaceRaised,
    }),
}));

export function SegmentedControl<Value extends string | number>({
    label,
    segments,
    selectedValue,
    onSelect,
}: SegmentedControlProps<Value>): ReactElement {
    const { isNarrow, isStacked } = useResponsiveLayout();

    return (
        <View role="radiogroup" aria-label={label} style={styles.track(isStacked)}>
            {segments.map((segment) => {
                const isSelected = segment.value === selectedValue;
                return (
                    <Touchable
                        key={segment.value}
                        role="radio"
                        aria-label={segment.accessibleName}
                        aria-checked={isSelected}
                        onPress={() => onSelect(segment.value)}
                        style={styles.segment(isSelected)}
                    >
                        <Text
                            variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
                            color={isSelected ? 'background' : 'text'}
                            align="center"
                        >
                            {segment.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
