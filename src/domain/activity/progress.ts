import min from 'lodash/min';
import range from 'lodash/range';

import { addDays, getWeekRange, type DateRange } from './dates';
import { getEntryDate, type LogEntry } from './log-entry';
import { filterByDate, getActiveDates, sumTotals, type Totals } from './totals';

export const WEEK_COUNT = 8;

export type RangeTotals = DateRange & Totals & { activeDayCount: number };

/** The oldest and newest entries of one challenge, level and mode. They may be the same entry. */
export type SpeedSetting = { firstEntry: LogEntry; latestEntry: LogEntry };

export type Progress = {
    /** The `WEEK_COUNT` weeks together. */
    period: RangeTotals;
    /** Monday to Sunday, oldest first. The last one holds today. */
    weeks: RangeTotals[];
    /** Every date that has an entry. */
    activeDates: Set<string>;
    /** The earliest of `activeDates`, or today if none is earlier. */
    startDate: string;
    /** Over the whole log, the most recently used first. */
    speedSettings: SpeedSetting[];
};

function getRangeTotals(entries: LogEntry[], dateRange: DateRange): RangeTotals {
    return {
        ...dateRange,
        ...sumTotals(filterByDate(entries, dateRange)),
        activeDayCount: getActiveDates(entries, dateRange).size,
    };
}

function listSpeedSettings(entries: LogEntry[]): SpeedSetting[] {
    const settingsByKey = new Map<string, SpeedSetting>();
    for (const entry of entries) {
        const key = `${entry.challengeId}/${entry.level}/${entry.mode}`;
        const setting = settingsByKey.get(key);
        if (setting) {
            setting.firstEntry = entry;
        } else {
            settingsByKey.set(key, { firstEntry: entry, latestEntry: entry });
        }
    }
    return [...settingsByKey.values()];
}

/** `entries` is newest first. */
export function getProgress(entries: LogEntry[], today: string): Progress {
    const currentWeek = getWeekRange(today);
    const firstDate = addDays(currentWeek.firstDate, -7 * (WEEK_COUNT - 1));
    const periodRange = { firstDate, lastDate: currentWeek.lastDate };
    const periodEntries = filterByDate(entries, periodRange);
    const activeDates = new Set(entries.map(getEntryDate));

    return {
        period: getRangeTotals(periodEntries, periodRange),
        weeks: range(WEEK_COUNT).map((weekIndex) =>
            getRangeTotals(periodEntries, getWeekRange(addDays(firstDate, 7 * weekIndex))),
        ),
        activeDates,
        startDate: min([today, ...activeDates]) ?? today,
        speedSettings: listSpeedSettings(entries),
    };
}
