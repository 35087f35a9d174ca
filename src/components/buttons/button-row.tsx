import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(3) },
}));

/** Buttons side by side. They wrap onto separate lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.row}>{children}</View>;
}
