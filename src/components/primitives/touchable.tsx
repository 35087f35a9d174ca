import type { ReactElement } from 'react';
import {
    Pressable,
    type PressableProps,
    type Role,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

type TouchableProps = Omit<PressableProps, 'style' | 'role'> & {
    role: Role;
    style?: StyleProp<ViewStyle>;
};

const styles = StyleSheet.create((theme) => ({
    touchable: (isDimmed: boolean) => ({
        minWidth: theme.minTouchSize,
        minHeight: theme.minTouchSize,
        opacity: isDimmed ? 0.55 : 1,
    }),
}));

/** The base of every control: it has a role, a minimum size and a pressed state. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            disabled={disabled}
            style={({ pressed }) => [styles.touchable(pressed || disabled === true), style]}
            {...pressableProps}
        />
    );
}
