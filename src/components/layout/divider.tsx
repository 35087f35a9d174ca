import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    divider: { height: 1, backgroundColor: theme.colors.surfaceRaised },
}));

export function Divider(): ReactElement {
    return <View style={styles.divider} />;
}
