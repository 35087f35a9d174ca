import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DayCircle } from '@/components/calendar/day-circle';
import { Text } from '@/components/primitives/text';
import { getMonth, listMonthWeeks } from '@/domain/activity/calendar';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

type MonthGridProps = { month: string; activeDates: Set<string>; today: string };

const styles = StyleSheet.create((theme) => ({
    // A circle is narrower than its cell, so this aligns the outer ones with the card's content.
    grid: { gap: theme.space(1.5), marginHorizontal: -theme.space(1) },
    week: { flexDirection: 'row' },
    cell: { flex: 1, alignItems: 'center' },
}));

export function MonthGrid({ month, activeDates, today }: MonthGridProps): ReactElement {
    const { isNarrow } = useResponsiveLayout();
    const weeks = listMonthWeeks(month);

    return (
        <View style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {weeks[0].map((date) => (
                    <View key={date} style={styles.cell}>
                        <Text variant="caption" color="textMuted" maxFontScale={1.2}>
                            {dayjs(date).format(isNarrow ? 'dd' : 'ddd')}
                        </Text>
                    </View>
                ))}
            </View>
            {weeks.map((dates) => (
                <View key={dates[0]} style={styles.week}>
                    {dates.map((date) => (
                        <View key={date} style={styles.cell}>
                            {getMonth(date) === month && (
                                <DayCircle
                                    date={date}
                                    isActive={activeDates.has(date)}
                                    isToday={date === today}
                                />
                            )}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}
