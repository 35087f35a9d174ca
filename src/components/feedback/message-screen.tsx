import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyState } from './empty-state';
import { Screen } from '../layout/screen';

const styles = StyleSheet.create((theme) => ({
    content: (bottomInset: number) => ({
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.space(2),
        paddingBottom: bottomInset,
    }),
}));

/** An `EmptyState` in the centre of an otherwise empty screen. */
export function MessageScreen(emptyStateProps: ComponentProps<typeof EmptyState>): ReactElement {
    const insets = useSafeAreaInsets();

    return (
        <Screen>
            <ScrollView contentContainerStyle={styles.content(insets.bottom)}>
                <EmptyState {...emptyStateProps} />
            </ScrollView>
        </Screen>
    );
}
