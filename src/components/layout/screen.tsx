import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorToken } from '@/theme/tokens';

export type ScreenProps = PropsWithChildren<{ statusBarFill?: ColorToken }>;

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    statusBar: (height: number, fill: ColorToken) => ({
        height,
        backgroundColor: theme.colors[fill],
    }),
}));

/** Keeps `children` below the status bar, also while they scroll. */
export function Screen({ statusBarFill = 'background', children }: ScreenProps): ReactElement {
    const insets = useSafeAreaInsets();

    return (
        <View style={styles.screen}>
            <View style={styles.statusBar(insets.top, statusBarFill)} />
            {children}
        </View>
    );
}
