import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space(2),
        padding: theme.space(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.warning,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
}));

/** Static content: unlike `Banner`, it is not announced when it mounts. */
export function WarningCard({ heading, text }: { heading: string; text: string }): ReactElement {
    const { isStacked } = useResponsiveLayout();

    return (
        <View style={styles.card}>
            <View style={styles.header}>
                {!isStacked && <Icon icon={Info} color="onAccent" />}
                <Text role="heading" variant="cardTitle" color="onAccent">
                    {heading}
                </Text>
            </View>
            <Text color="onAccent">{text}</Text>
        </View>
    );
}
