import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { FIXED_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/primitives/font-scale';
import { Text } from '@/components/primitives/text';
import {
    addMonths,
    countActiveDays,
    formatMonth,
    formatShortMonth,
    getMonth,
} from '@/domain/activity/calendar';
import { formatCount } from '@/domain/format';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { MonthGrid } from './month-grid';

type CalendarCardProps = { activeDates: Set<string>; startDate: string; today: string };

const styles = StyleSheet.create((theme) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1) },
    title: { flex: 1 },
}));

function describeActiveDays(activeDates: Set<string>, month: string): string {
    const dayCount = countActiveDays(activeDates, month);
    return dayCount === 0 ? 'No sessions' : formatCount(dayCount, 'active day');
}

export function CalendarCard({ activeDates, startDate, today }: CalendarCardProps): ReactElement {
    const { isNarrow } = useResponsiveLayout();
    const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
    const month = selectedMonth ?? getMonth(today);

    function showMonth(newMonth: string): void {
        setSelectedMonth(newMonth);
        AccessibilityInfo.announceForAccessibility(
            `${formatMonth(newMonth)}. ${describeActiveDays(activeDates, newMonth)}`,
        );
    }

    return (
        <Card>
            <View style={styles.header}>
                <IconButton
                    icon={ChevronLeft}
                    label="Previous month"
                    disabled={month <= getMonth(startDate)}
                    onPress={() => showMonth(addMonths(month, -1))}
                />
                <View style={styles.title}>
                    <MaxFontScaleContext value={FIXED_MAX_FONT_SCALE}>
                        <Text role="heading" variant="cardTitle" align="center">
                            {isNarrow ? formatShortMonth(month) : formatMonth(month)}
                        </Text>
                        <Text variant="caption" color="textMuted" align="center">
                            {describeActiveDays(activeDates, month)}
                        </Text>
                    </MaxFontScaleContext>
                </View>
                <IconButton
                    icon={ChevronRight}
                    label="Next month"
                    disabled={month >= getMonth(today)}
                    onPress={() => showMonth(addMonths(month, 1))}
                />
            </View>
            <MonthGrid month={month} activeDates={activeDates} today={today} />
        </Card>
    );
}
