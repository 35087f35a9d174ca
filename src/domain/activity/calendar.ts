import dayjs from 'dayjs';

import { addDays, getWeekRange, listWeekDates } from './dates';

/** Months are `YYYY-MM` strings, which compare correctly as text. */
export function getMonth(date: string): string {
    return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
    return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Such as `March 2027`. */
export function formatMonth(month: string): string {
    return dayjs(`${month}-01`).format('MMMM YYYY');
}

/** Such as `Mar 2027`. */
export function formatShortMonth(month: string): string {
    return dayjs(`${month}-01`).format('MMM YYYY');
}

/** The seven dates of each week that overlaps `month`, Monday first. */
export function listMonthWeeks(month: string): string[][] {
    const weeks: string[][] = [];
    let monday = getWeekRange(`${month}-01`).firstDate;
    while (getMonth(monday) <= month) {
        weeks.push(listWeekDates(monday));
        monday = addDays(monday, 7);
    }
    return weeks;
}

export function countActiveDays(activeDates: Set<string>, month: string): number {
    return [...activeDates].filter((date) => getMonth(date) === month).length;
}
