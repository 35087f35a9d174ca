import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

/** `caption` and `value` appear opposite `title`, the first muted and the second bold. */
type CardProps = PropsWithChildren<{ title?: string; caption?: string; value?: string }>;

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space(3),
        padding: theme.space(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.space(2),
    },
}));

export function Card({ title, caption, value, children }: CardProps): ReactElement {
    return (
        <View style={styles.card}>
            {title !== undefined && (
                <View style={styles.header}>
                    <Text role="heading" variant="cardTitle">
                        {title}
                    </Text>
                    {caption !== undefined && (
                        <Text variant="caption" color="textMuted" isTabular>
                            {caption}
                        </Text>
                    )}
                    {value !== undefined && (
                        <Text variant="cardTitle" isTabular>
                            {value}
                        </Text>
                    )}
                </View>
            )}
            {children}
        </View>
    );
}
