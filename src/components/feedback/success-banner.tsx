import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from './use-announcement';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

const styles = StyleSheet.create((theme) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        padding: theme.space(4),
        borderRadius: theme.radius.banner,
        backgroundColor: theme.colors.accent,
    },
}));

export function SuccessBanner({ message }: { message: string }): ReactElement {
    useAnnouncement(message);

    return (
        <View role="status" style={styles.banner}>
            <Icon icon={CircleCheck} color="onAccent" />
            <Text variant="bodyStrong" color="onAccent">
                {message}
            </Text>
        </View>
    );
}
