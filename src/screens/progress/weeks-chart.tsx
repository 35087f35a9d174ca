import { useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Divider } from '@/components/layout/divider';
import { FIXED_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/primitives/font-scale';
import { Text } from '@/components/primitives/text';
import { formatDayAndMonth } from '@/domain/activity/dates';
import type { RangeTotals } from '@/domain/activity/progress';
import { formatMinutes } from '@/domain/activity/totals';

import { BAR_GAP, WeekBars } from './week-bars';

type WeekLabel = { name: string; minutes: string };

/** The width of a caption's digit at a font scale of 1, rounded up. */
const DIGIT_WIDTH = 10;

const styles = StyleSheet.create((theme) => ({
    chart: { gap: theme.space(2) },
    // Aligns the outer bars with the card's text, and lets their labels extend past it.
    bars: { marginHorizontal: -BAR_GAP / 2 },
    row: { flexDirection: 'row', justifyContent: 'space-between', gap: theme.space(2) },
}));

function listWeekLabels(weeks: RangeTotals[]): WeekLabel[] {
    return weeks.map((week, index) => ({
        name: index === weeks.length - 1 ? 'This week' : formatDayAndMonth(week.firstDate),
        minutes: formatMinutes(week.durationSec),
    }));
}

function describeChart(labels: WeekLabel[]): string {
    const sentences = labels.map(({ name, minutes }) => `${name}: ${minutes}.`);
    return `Minutes in each week, from its Monday. ${sentences.join(' ')}`;
}

function WeekList({ labels }: { labels: WeekLabel[] }): ReactElement {
    return (
        <>
            <Divider />
            {labels.map(({ name, minutes }) => (
                <View key={name} style={styles.row}>
                    <Text variant="caption" color="textMuted">
                        {name}
                    </Text>
                    <Text variant="captionStrong" isTabular>
                        {minutes}
                    </Text>
                </View>
            ))}
        </>
    );
}

/** Minutes that are too large to fit over their bars are listed under the chart instead. */
export function WeeksChart({ weeks }: { weeks: RangeTotals[] }): ReactElement {
    const { fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(0);
    const labels = listWeekLabels(weeks);
    const maxLength = Math.max(...labels.map(({ minutes }) => minutes.length));
    const isTooWide = width > 0 && maxLength * DIGIT_WIDTH * fontScale > width / weeks.length;
    const isListed = isTooWide || fontScale > FIXED_MAX_FONT_SCALE;

    return (
        <View accessible role="img" aria-label={describeChart(labels)} style={styles.chart}>
            <View
                // BarChart contains an unnamed Pressable, which TalkBack would focus.
                importantForAccessibility="no-hide-descendants"
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                testID="week-bars"
                style={styles.bars}
            >
                <WeekBars weeks={weeks} width={width} hasLabels={!isListed} />
            </View>
            <View style={styles.row}>
                <MaxFontScaleContext value={FIXED_MAX_FONT_SCALE}>
                    <Text variant="caption" color="textMuted">
                        {labels[0].name}
                    </Text>
                    <Text variant="captionStrong">This week</Text>
                </MaxFontScaleContext>
            </View>
            {isListed && <WeekList labels={labels} />}
        </View>
    );
}
