import { createEntry } from '@test/builders';

import { sortNewestFirst } from './log-entry';
import { describePeriod, filterByDate, formatMinutes, getPeriodTotals } from './totals';

it('assigns each entry to periods by the date in its startedAt', () => {
    const entries = sortNewestFirst([
        createEntry({ startedAt: '2027-01-04T00:01:00+13:00', steps: 1 }),
        createEntry({ startedAt: '2027-01-03T23:59:00-08:00', steps: 10 }),
        createEntry({ startedAt: '2026-12-28T00:01:00+13:00', steps: 100 }),
        createEntry({ startedAt: '2026-12-27T23:59:00-08:00', steps: 1000 }),
    ]);

    expect(getPeriodTotals(entries, '2027-01-03').map(describePeriod)).toEqual([
        'Today: 10 steps, 5 minutes, 1 session',
        'Last 7 days: 110 steps, 10 minutes, 2 sessions',
        'All time: 1,111 steps, 20 minutes, 4 sessions',
    ]);
});

it('finds the first and last second of a date in the furthest time zones', () => {
    const entries = [
        createEntry({ startedAt: '2027-03-26T23:59:59-12:00' }),
        createEntry({ startedAt: '2027-03-26T00:00:00+14:00' }),
    ];

    expect(filterByDate(entries, { firstDate: '2027-03-26', lastDate: '2027-03-26' })).toHaveLength(
        2,
    );
});

it('sums seconds before it rounds to minutes', () => {
    const entries = [20, 20, 20].map((durationSec) => createEntry({ durationSec }));

    const [today] = getPeriodTotals(entries, '2027-03-26');

    expect(describePeriod(today)).toBe('Today: 300 steps, 1 minute, 3 sessions');
});

it.each([
    [0, '0'],
    [29, '<1'],
    [30, '1'],
    [89, '1'],
    [90, '2'],
])('formats %i seconds as %s minutes', (durationSec, expectedText) => {
    expect(formatMinutes(durationSec)).toBe(expectedText);
});
