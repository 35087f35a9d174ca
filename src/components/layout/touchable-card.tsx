import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '../primitives/touchable';

type TouchableCardProps = Omit<PressableProps, 'style' | 'role'> & {
    fill?: 'surface' | 'accent';
};

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        borderRadius: theme.radius.card,
        variants: {
            fill: {
                surface: { padding: theme.space(4), backgroundColor: theme.colors.surface },
                accent: { padding: theme.space(5), backgroundColor: theme.colors.accent },
            },
        },
    },
}));

/** A card that is one button, with its children in a row. */
export function TouchableCard({
    fill = 'surface',
    ...pressableProps
}: TouchableCardProps): ReactElement {
    styles.useVariants({ fill });

    return <Touchable role="button" style={styles.card} {...pressableProps} />;
}
