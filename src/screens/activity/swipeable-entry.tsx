import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { FIXED_MAX_FONT_SCALE } from '@/components/primitives/font-scale';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { LogEntry } from '@/domain/activity/log-entry';

import { EntryCard } from './entry-card';

type SwipeableEntryProps = { entry: LogEntry; onDelete(entry: LogEntry): void };

const styles = StyleSheet.create((theme) => ({
    card: { paddingHorizontal: theme.space(4) },
    actionArea: { width: theme.space(28), paddingRight: theme.space(4) },
    action: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.danger,
    },
}));

export function SwipeableEntry({ entry, onDelete }: SwipeableEntryProps): ReactElement {
    const swipeable = useRef<SwipeableMethods>(null);
    const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);
    const isSwiped = swipedEntryId === entry.id;
    const isRecycledWhileOpen = swipedEntryId !== null && !isSwiped;

    useLayoutEffect(() => {
        if (isRecycledWhileOpen) {
            // `reset` moves the row back at once, but only `close` stops it from capturing taps.
            swipeable.current?.reset();
            swipeable.current?.close();
        }
    }, [isRecycledWhileOpen]);

    function requestDelete(): void {
        swipeable.current?.close();
        onDelete(entry);
    }

    function handlePress(): void {
        if (!isSwiped) {
            router.navigate(`/entry/${entry.id}`);
        }
    }

    // A closed row mounts no button, which a screen reader would find behind the card.
    function renderDeleteAction(): ReactElement {
        return (
            <View style={styles.actionArea}>
                {isSwiped && (
                    <Touchable role="button" onPress={requestDelete} style={styles.action}>
                        <Icon icon={Trash} color="onDark" />
                        <Text
                            variant="captionStrong"
                            color="onDark"
                            maxFontScale={FIXED_MAX_FONT_SCALE}
                        >
                            Delete
                        </Text>
                    </Touchable>
                )}
            </View>
        );
    }

    return (
        <ReanimatedSwipeable
            ref={swipeable}
            overshootRight={false}
            renderRightActions={renderDeleteAction}
            onSwipeableOpenStartDrag={() => setSwipedEntryId(entry.id)}
            onSwipeableClose={() => setSwipedEntryId(null)}
        >
            <View style={styles.card}>
                <EntryCard entry={entry} onPress={handlePress} onDelete={requestDelete} />
            </View>
        </ReanimatedSwipeable>
    );
}
