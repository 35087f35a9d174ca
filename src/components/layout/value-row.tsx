import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

type ValueRowProps = { label: string; value: string };

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.space(3),
        paddingVertical: theme.space(4),
    },
}));

export function ValueRow({ label, value }: ValueRowProps): ReactElement {
    return (
        <View style={styles.row}>
            <Text color="textMuted">{label}</Text>
            <Text variant="bodyStrong">{value}</Text>
        </View>
    );
}
