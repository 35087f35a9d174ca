import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorToken, TextVariant } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

const VARIANTS = {
    primary: { fill: 'text', content: 'background' },
    secondary: { fill: 'surfaceRaised', content: 'text' },
    accent: { fill: 'accent', content: 'onAccent' },
    danger: { fill: 'danger', content: 'onDark' },
    secondaryDanger: { fill: 'surfaceRaised', content: 'dangerText' },
    onBanner: { fill: 'onAccent', content: 'onDark' },
} satisfies Record<string, { fill: ColorToken; content: ColorToken }>;

const SIZES = {
    small: { height: 48, textVariant: 'bodyStrong' },
    medium: { height: 56, textVariant: 'cardTitle' },
    large: { height: 72, textVariant: 'heading' },
} satisfies Record<string, { height: number; textVariant: TextVariant }>;

export type ButtonProps = Pick<PressableProps, 'disabled' | 'onPointerDown'> & {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: LucideIcon;
    isIconFilled?: boolean;
    /** This button's share of the free width in a `ButtonRow`. */
    flexGrow?: number;
};

const styles = StyleSheet.create((theme) => ({
    button: (fill: ColorToken, minHeight: number, flexGrow: number) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        flexGrow,
        minHeight,
        maxWidth: '100%',
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.panel,
        backgroundColor: theme.colors[fill],
    }),
}));

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'medium',
    icon,
    isIconFilled,
    flexGrow = 0,
    ...pressableProps
}: ButtonProps): ReactElement {
    const { fill, content } = VARIANTS[variant];
    const { height, textVariant } = SIZES[size];

    return (
        <Touchable
            role="button"
            onPress={() => onPress()}
            style={styles.button(fill, height, flexGrow)}
            {...pressableProps}
        >
            {icon && <Icon icon={icon} size={22} color={content} isFilled={isIconFilled} />}
            <Text variant={textVariant} color={content} align="center">
                {label}
            </Text>
        </Touchable>
    );
}
