import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import type { RangeTotals } from '@/domain/activity/progress';
import { formatMinutes } from '@/domain/activity/totals';

/** `width` is 0 until the parent has been measured. */
type WeekBarsProps = { weeks: RangeTotals[]; width: number; hasLabels: boolean };

export const BAR_GAP = 8;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 96;
const LABEL_HEIGHT = 28;

const styles = StyleSheet.create({
    // A fixed height keeps the cards below from moving when the bars mount.
    frame: (height: number) => ({ height, pointerEvents: 'none' }),
});

export function WeekBars({ weeks, width, hasLabels }: WeekBarsProps): ReactElement {
    const { theme } = useUnistyles();
    const columnWidth = width / weeks.length;
    const labelHeight = hasLabels ? LABEL_HEIGHT : 0;

    function createBar({ durationSec }: RangeTotals, index: number): barDataItem {
        const isCurrentWeek = index === weeks.length - 1;
        const activeColor = isCurrentWeek ? theme.colors.accentStroke : theme.colors.border;

        return {
            value: durationSec,
            frontColor: durationSec > 0 ? activeColor : theme.colors.surfaceRaised,
            topLabelComponent: () =>
                hasLabels && (
                    <Text
                        variant={isCurrentWeek ? 'captionStrong' : 'caption'}
                        color={isCurrentWeek ? 'text' : 'textMuted'}
                    >
                        {formatMinutes(durationSec)}
                    </Text>
                ),
        };
    }

    return (
        <View style={styles.frame(MAX_BAR_HEIGHT + labelHeight)}>
            {width > 0 && (
                <BarChart
                    data={weeks.map(createBar)}
                    maxValue={Math.max(...weeks.map((week) => week.durationSec))}
                    width={width}
                    height={MAX_BAR_HEIGHT}
                    minHeight={MIN_BAR_HEIGHT}
                    // A label is as wide as `barWidth`, so the gaps come from `barStyle`.
                    barWidth={columnWidth}
                    barStyle={{ left: BAR_GAP / 2, width: columnWidth - BAR_GAP }}
                    barBorderRadius={theme.space(2.5)}
                    spacing={0}
                    initialSpacing={0}
                    yAxisExtraHeight={labelHeight}
                    yAxisLabelWidth={0}
                    yAxisThickness={0}
                    xAxisThickness={0}
                    xAxisLabelsHeight={0}
                    hideAxesAndRules
                    hideYAxisText
                    disablePress
                    disableScroll
                />
            )}
        </View>
    );
}
