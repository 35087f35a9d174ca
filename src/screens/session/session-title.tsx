import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import type { ColorToken } from '@/theme/tokens';

type SessionTitleProps = { title: string; color?: ColorToken };

const styles = StyleSheet.create((theme) => ({
    title: { flexShrink: 0, paddingTop: theme.space(2) },
}));

export function SessionTitle({ title, color }: SessionTitleProps): ReactElement {
    return (
        <Text variant="bodyStrong" color={color} align="center" style={styles.title}>
            {title}
        </Text>
    );
}
