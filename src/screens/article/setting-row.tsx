import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import type { SuggestedSetting } from './content/types';

const styles = StyleSheet.create((theme) => ({
    row: { gap: theme.space(1), paddingVertical: theme.space(4) },
    header: (isNarrow: boolean) => ({
        flexDirection: isNarrow ? 'column' : 'row',
        justifyContent: 'space-between',
        columnGap: theme.space(2),
    }),
}));

export function SettingRow({ label, value, reason }: SuggestedSetting): ReactElement {
    const { isNarrow } = useResponsiveLayout();

    return (
        <View accessible style={styles.row}>
            <View style={styles.header(isNarrow)}>
                <Text>{label}</Text>
                <Text variant="bodyStrong">{value}</Text>
            </View>
            <Text variant="caption" color="textMuted">
                {reason}
            </Text>
        </View>
    );
}
