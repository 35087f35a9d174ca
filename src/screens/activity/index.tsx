import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { SectionHeading } from '@/components/layout/section-heading';
import { DeleteEntrySheet } from '@/components/overlays/delete-entry-sheet';
import { formatDayHeading } from '@/domain/activity/dates';
import { getEntryDate, type LogEntry } from '@/domain/activity/log-entry';
import { useLog } from '@/hooks/use-log';
import { useToday } from '@/hooks/use-today';

import { ActivityHeader } from './activity-header';
import { SwipeableEntry } from './swipeable-entry';

const styles = StyleSheet.create((theme) => ({
    item: { gap: theme.space(3), paddingBottom: theme.space(3) },
    inset: { paddingHorizontal: theme.space(4) },
}));

export function ActivityScreen(): ReactElement {
    const { entries, deleteEntry } = useLog();
    const today = useToday();
    const [entryToDelete, setEntryToDelete] = useState<LogEntry | null>(null);

    function renderEntry({ item: entry, index }: ListRenderItemInfo<LogEntry>): ReactElement {
        const date = getEntryDate(entry);
        const isFirstOfDay = index === 0 || getEntryDate(entries[index - 1]) !== date;

        return (
            <View style={styles.item}>
                {isFirstOfDay && (
                    <View style={styles.inset}>
                        <SectionHeading title={formatDayHeading(date, today)} />
                    </View>
                )}
                <SwipeableEntry entry={entry} onDelete={setEntryToDelete} />
            </View>
        );
    }

    return (
        <Screen>
            <FlashList
                data={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={renderEntry}
                // By default a new first entry scrolls the totals out of view.
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={<ActivityHeader today={today} />}
                ListEmptyComponent={
                    <View style={styles.inset}>
                        <EmptyState
                            title="No sessions yet — start a challenge"
                            actionLabel="Go to Challenges"
                            onAction={() => router.navigate('/')}
                        />
                    </View>
                }
            />
            {entryToDelete && (
                <DeleteEntrySheet
                    entry={entryToDelete}
                    onDelete={deleteEntry}
                    onClose={() => setEntryToDelete(null)}
                />
            )}
        </Screen>
    );
}
