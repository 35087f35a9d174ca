import type { ReactElement } from 'react';

import { RowGroup } from '@/components/layout/row-group';
import { ValueRow } from '@/components/layout/value-row';
import type { LogEntry } from '@/domain/activity/log-entry';
import { getChallenge } from '@/domain/challenges/catalog';
import { formatInterval } from '@/domain/format';

export function SummaryRows({ entry }: { entry: LogEntry }): ReactElement {
    return (
        <RowGroup>
            <ValueRow label="Challenge" value={getChallenge(entry.challengeId).name} />
            <ValueRow label="Level" value={String(entry.level)} />
            <ValueRow label="Interval" value={formatInterval(entry.intervalSec, 'seconds')} />
        </RowGroup>
    );
}
