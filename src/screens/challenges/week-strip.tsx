import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DayCircle } from '@/components/calendar/day-circle';
import { Text } from '@/components/primitives/text';
import { getWeekRange, listWeekDates } from '@/domain/activity/dates';
import type { LogEntry } from '@/domain/activity/log-entry';
import { getActiveDates } from '@/domain/activity/totals';
import { useToday } from '@/hooks/use-today';

const styles = StyleSheet.create((theme) => ({
    week: { flexDirection: 'row', paddingBottom: theme.space(1) },
    day: { flex: 1, alignItems: 'center', gap: theme.space(1) },
}));

export function WeekStrip({ entries }: { entries: LogEntry[] }): ReactElement {
    const today = useToday();
    const activeDates = getActiveDates(entries, getWeekRange(today));

    return (
        <View style={styles.week}>
            {listWeekDates(today).map((date) => (
                <View key={date} style={styles.day}>
                    <Text aria-hidden variant="caption" color="textMuted" maxFontScale={1.15}>
                        {dayjs(date).format('ddd')}
                    </Text>
                    <DayCircle
                        date={date}
                        isActive={activeDates.has(date)}
                        isToday={date === today}
                    />
                </View>
            ))}
        </View>
    );
}
