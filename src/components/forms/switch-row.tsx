import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

type SwitchRowProps = {
    label: string;
    description: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 22;
const TIMING_CONFIG = { duration: 150 };

const styles = StyleSheet.create((theme) => ({
    row: { gap: theme.space(1), paddingVertical: theme.space(4) },
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    label: { flex: 1 },
    track: (isOn: boolean) => ({
        padding: theme.space(1),
        paddingRight: theme.space(1) + THUMB_TRAVEL,
        borderRadius: theme.radius.pill,
        borderWidth: 1.5,
        borderColor: isOn ? theme.colors.accentOutline : theme.colors.border,
        backgroundColor: isOn ? theme.colors.accent : theme.colors.surfaceRaised,
    }),
    thumb: (isOn: boolean) => ({
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: isOn ? theme.colors.onAccent : theme.colors.textMuted,
    }),
}));

/** The whole row is one control. A native `Switch` inside it would be a second one. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
    const thumbOffsetStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING_CONFIG) }],
    }));

    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            accessibilityHint={description}
            onPress={() => onChange(!isOn)}
            style={styles.row}
        >
            <View style={styles.header}>
                <Text variant="bodyStrong" style={styles.label}>
                    {label}
                </Text>
                <View style={styles.track(isOn)}>
                    <Animated.View style={thumbOffsetStyle}>
                        <View style={styles.thumb(isOn)}>
                            {isOn && <Icon icon={Check} size={16} color="accent" />}
                        </View>
                    </Animated.View>
                </View>
            </View>
            <Text variant="caption" color="textMuted">
                {description}
            </Text>
        </Touchable>
    );
}
