import { unparse } from 'papaparse';

import { formatLongDate } from './dates';
import type { ExportDocument } from './export-document';
import type { LogEntry } from './log-entry';
import { describePeriod, getPeriodTotals } from './totals';
import { getChallenge } from '../challenges/catalog';

const COLUMNS = [
    'date',
    'challenge',
    'level',
    'interval_sec',
    'mode',
    'duration_sec',
    'steps',
    'prompts',
    'note',
];

/** Excel reads a file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** The library's default pattern misses a formula in a note with several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function createRow(entry: LogEntry): (string | number)[] {
    return [
        entry.startedAt,
        getChallenge(entry.challengeId).name,
        entry.level,
        entry.intervalSec,
        entry.mode,
        entry.durationSec,
        entry.steps,
        entry.prompts,
        entry.note,
    ];
}

/** `entries` is newest first, and the rows are oldest first. */
export function createCsv(entries: LogEntry[]): string {
    const rows = unparse(entries.map(createRow).reverse(), {
        quotes: COLUMNS.map((column) => column === 'note'),
        escapeFormulae: FORMULA_PATTERN,
        newline: LINE_BREAK,
    });
    return BYTE_ORDER_MARK + COLUMNS.join(',') + LINE_BREAK + rows;
}

export function createLogDocument(entries: LogEntry[], today: string): ExportDocument {
    return {
        fileName: `activity-log-${today.replaceAll('-', '')}.csv`,
        mimeType: 'text/csv',
        content: createCsv(entries),
        subject: `Stepdial activity log, ${formatLongDate(today)}`,
        body: [
            'My Stepdial activity log is attached.',
            '',
            ...getPeriodTotals(entries, today).map(describePeriod),
            '',
            'Steps are counted from prompts, not sensed.',
        ].join('\n'),
    };
}
