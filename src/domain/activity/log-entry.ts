import sortedIndexBy from 'lodash/sortedIndexBy';

import type { AnswerReveal, ClockArea, Level, Mode } from '../settings';

export const MAX_NOTE_LENGTH = 200;

export type LogEntry = {
    id: string;
    challengeId: string;
    /** Local ISO time with its offset, such as `2027-03-26T09:12:00+11:00`. */
    startedAt: string;
    durationSec: number;
    steps: number;
    prompts: number;
    level: Level;
    intervalSec: number;
    mode: Mode;
    clockArea: ClockArea;
    answerReveal: AnswerReveal;
    note: string;
    createdAt: string;
};

/** The `YYYY-MM-DD` date on which `entry` was recorded, whatever the device's time zone is now. */
export function getEntryDate(entry: LogEntry): string {
    return entry.startedAt.slice(0, 10);
}

/** Sorts by instant: `startedAt` strings with different offsets do not sort as text. */
export function sortNewestFirst(entries: LogEntry[]): LogEntry[] {
    return entries
        .map((entry) => ({ entry, startedAtMs: Date.parse(entry.startedAt) }))
        .sort((first, second) => second.startedAtMs - first.startedAtMs)
        .map(({ entry }) => entry);
}

/** A binary search of `entries`, which is newest first. */
export function countEntriesAfter(entries: LogEntry[], timestamp: string): number {
    return sortedIndexBy<Pick<LogEntry, 'startedAt'>>(
        entries,
        { startedAt: timestamp },
        (entry) => -Date.parse(entry.startedAt),
    );
}

/** Inserts `newEntry` into `entries`, which is newest first. */
export function insertEntry(entries: LogEntry[], newEntry: LogEntry): LogEntry[] {
    const index = countEntriesAfter(entries, newEntry.startedAt);
    return entries.slice(0, index).concat(newEntry, entries.slice(index));
}
