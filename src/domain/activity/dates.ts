import dayjs from 'dayjs';
import range from 'lodash/range';

import { getEntryDate, type LogEntry } from './log-entry';

/** Dates are `YYYY-MM-DD` strings, which compare correctly as text. */
const DATE_FORMAT = 'YYYY-MM-DD';

/** Both ends are included. */
export type DateRange = { firstDate: string; lastDate: string };

export function getToday(): string {
    return dayjs().format(DATE_FORMAT);
}

/** Counts calendar days, so a 23-hour or 25-hour day is one day. */
export function addDays(date: string, dayCount: number): string {
    return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The week from Monday to Sunday that holds `date`. */
export function getWeekRange(date: string): DateRange {
    const daysSinceMonday = (dayjs(date).day() + 6) % 7;
    const firstDate = addDays(date, -daysSinceMonday);
    return { firstDate, lastDate: addDays(firstDate, 6) };
}

export function listWeekDates(date: string): string[] {
    const { firstDate } = getWeekRange(date);
    return range(7).map((dayIndex) => addDays(firstDate, dayIndex));
}

/** Such as `1 Feb`. */
export function formatDayAndMonth(date: string): string {
    return dayjs(date).format('D MMM');
}

/** Such as `1 Feb 2027`. */
export function formatShortDate(date: string): string {
    return dayjs(date).format('D MMM YYYY');
}

export function formatLongDate(date: string): string {
    return dayjs(date).format('dddd D MMMM YYYY');
}

export function formatDayHeading(date: string, today: string): string {
    if (date === today) {
        return 'Today';
    }
    if (date === addDays(today, -1)) {
        return 'Yesterday';
    }
    const day = dayjs(date);
    return day.isSame(today, 'year') ? day.format('dddd D MMMM') : formatLongDate(date);
}

/** The time of day written in `timestamp`, whatever the device's time zone is now. */
export function formatTimeOfDay(timestamp: string): string {
    // A fixed date avoids the device's daylight-saving gaps.
    return dayjs(`2000-01-01T${timestamp.slice(11, 16)}`).format('h:mm a');
}

/** Such as `Friday 26 March 2027, 9:12 am`. */
export function formatStartTime(entry: LogEntry): string {
    return `${formatLongDate(getEntryDate(entry))}, ${formatTimeOfDay(entry.startedAt)}`;
}
