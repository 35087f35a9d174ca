import { formatInteger, pluralizeNoun } from '../format';
import { addDays, type DateRange } from './dates';
import { countEntriesAfter, getEntryDate, type LogEntry } from './log-entry';

export type Totals = { steps: number; durationSec: number; sessionCount: number };

export type PeriodTotals = { label: string; totals: Totals };

/** `entries` is newest first, so only those near the range need their date checked. */
export function filterByDate(entries: LogEntry[], { firstDate, lastDate }: DateRange): LogEntry[] {
    // Every time zone's offset is from -12:00 to +14:00.
    const startIndex = countEntriesAfter(entries, `${lastDate}T23:59:59-12:00`);
    const endIndex = countEntriesAfter(entries, `${addDays(firstDate, -1)}T23:59:59+14:00`);

    return entries.slice(startIndex, endIndex).filter((entry) => {
        const date = getEntryDate(entry);
        return date >= firstDate && date <= lastDate;
    });
}

export function sumTotals(entries: LogEntry[]): Totals {
    const totals = { steps: 0, durationSec: 0, sessionCount: entries.length };
    for (const entry of entries) {
        totals.steps += entry.steps;
        totals.durationSec += entry.durationSec;
    }
    return totals;
}

/** Today, the last 7 days and all time, in that order. */
export function getPeriodTotals(entries: LogEntry[], today: string): PeriodTotals[] {
    const weekEntries = filterByDate(entries, { firstDate: addDays(today, -6), lastDate: today });
    const todayEntries = filterByDate(weekEntries, { firstDate: today, lastDate: today });

    return [
        { label: 'Today', totals: sumTotals(todayEntries) },
        { label: 'Last 7 days', totals: sumTotals(weekEntries) },
        { label: 'All time', totals: sumTotals(entries) },
    ];
}

/** The dates in `dateRange` that have at least one entry. */
export function getActiveDates(entries: LogEntry[], dateRange: DateRange): Set<string> {
    return new Set(filterByDate(entries, dateRange).map(getEntryDate));
}

/** Whole minutes, or `<1` for a duration that would round to 0. */
export function formatMinutes(durationSec: number): string {
    const minutes = Math.round(durationSec / 60);
    return minutes === 0 && durationSec > 0 ? '<1' : formatInteger(minutes);
}

/** Steps, minutes and sessions, each formatted with its unit. */
export function listQuantities(totals: Totals): { value: string; unit: string }[] {
    const { steps, durationSec, sessionCount } = totals;
    const minutes = formatMinutes(durationSec);

    return [
        { value: formatInteger(steps), unit: pluralizeNoun('step', steps) },
        { value: minutes, unit: minutes === '<1' || minutes === '1' ? 'minute' : 'minutes' },
        { value: formatInteger(sessionCount), unit: pluralizeNoun('session', sessionCount) },
    ];
}

/** Such as `Today: 160 steps, 8 minutes, 2 sessions`. */
export function describePeriod({ label, totals }: PeriodTotals): string {
    const quantities = listQuantities(totals).map(({ value, unit }) => `${value} ${unit}`);
    return `${label}: ${quantities.join(', ')}`;
}
