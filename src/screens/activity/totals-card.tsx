import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/layout/card';
import { Divider } from '@/components/layout/divider';
import { useFontScale } from '@/components/primitives/font-scale';
import { Text } from '@/components/primitives/text';
import { describePeriod, listQuantities, type PeriodTotals } from '@/domain/activity/totals';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

type PeriodRowProps = { period: PeriodTotals; isLarge: boolean };

const styles = StyleSheet.create((theme) => ({
    quantities: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: theme.space(1),
        columnGap: theme.space(3),
    },
    largeQuantity: { flexGrow: 1 },
    inlineQuantity: (fontScale: number) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        flexShrink: 1,
        alignItems: 'baseline',
        columnGap: theme.space(1) * fontScale,
    }),
}));

function PeriodRow({ period, isLarge }: PeriodRowProps): ReactElement {
    const fontScale = useFontScale();

    return (
        <View accessible role="group" aria-label={describePeriod(period)}>
            <Text variant="caption" color="textMuted">
                {period.label}
            </Text>
            <View style={styles.quantities}>
                {listQuantities(period.totals).map(({ value, unit }) => (
                    <View
                        key={unit}
                        style={isLarge ? styles.largeQuantity : styles.inlineQuantity(fontScale)}
                    >
                        <Text variant={isLarge ? 'title' : 'bodyStrong'} isTabular>
                            {value}
                        </Text>
                        <Text variant="caption" color="textMuted">
                            {unit}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}

export function TotalsCard({ periods }: { periods: PeriodTotals[] }): ReactElement {
    const { isStacked } = useResponsiveLayout();

    return (
        <Card>
            {periods.map((period, index) => (
                <Fragment key={period.label}>
                    {index > 0 && <Divider />}
                    <PeriodRow period={period} isLarge={index === 0 && !isStacked} />
                </Fragment>
            ))}
        </Card>
    );
}
