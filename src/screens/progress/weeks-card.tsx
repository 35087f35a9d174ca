import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Text } from '@/components/primitives/text';
import { formatLongDate } from '@/domain/activity/dates';
import { getEntryDate, type LogEntry } from '@/domain/activity/log-entry';
import { WEEK_COUNT, type RangeTotals } from '@/domain/activity/progress';

import { WeeksChart } from './weeks-chart';

type WeeksCardProps = { weeks: RangeTotals[]; latestEntry: LogEntry };

export function WeeksCard({ weeks, latestEntry }: WeeksCardProps): ReactElement {
    const hasSessions = weeks.some((week) => week.sessionCount > 0);

    return (
        <Card title="Minutes each week" caption={`Last ${WEEK_COUNT} weeks`}>
            {hasSessions ? (
                <WeeksChart weeks={weeks} />
            ) : (
                <Text color="textMuted">
                    Your last session was on {formatLongDate(getEntryDate(latestEntry))}. Your next
                    one will appear here.
                </Text>
            )}
        </Card>
    );
}
