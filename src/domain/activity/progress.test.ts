import { createEntry } from '@test/builders';

import { getProgress } from './progress';

describe('weeks', () => {
    it.each([
        ['Monday', '2027-01-04'],
        ['Sunday', '2027-01-10'],
    ])('lists eight weeks that end with the current one on a %s', (_dayName, today) => {
        const { weeks } = getProgress([], today);

        expect(weeks.map((week) => [week.firstDate, week.lastDate])).toEqual([
            ['2026-11-16', '2026-11-22'],
            ['2026-11-23', '2026-11-29'],
            ['2026-11-30', '2026-12-06'],
            ['2026-12-07', '2026-12-13'],
            ['2026-12-14', '2026-12-20'],
            ['2026-12-21', '2026-12-27'],
            ['2026-12-28', '2027-01-03'],
            ['2027-01-04', '2027-01-10'],
        ]);
    });

    it('sums a week that crosses a year boundary', () => {
        const entries = [
            createEntry({ startedAt: '2027-01-04T00:00:00+11:00', durationSec: 600, steps: 200 }),
            createEntry({ startedAt: '2027-01-03T23:59:00+11:00', durationSec: 90, steps: 30 }),
            createEntry({ startedAt: '2027-01-01T00:05:00+11:00', durationSec: 120, steps: 40 }),
            createEntry({ startedAt: '2026-12-31T23:55:00+11:00', durationSec: 45, steps: 15 }),
            createEntry({ startedAt: '2026-12-27T23:59:00+11:00', durationSec: 300, steps: 100 }),
        ];

        const { weeks } = getProgress(entries, '2027-01-06');

        expect(weeks[6]).toEqual({
            firstDate: '2026-12-28',
            lastDate: '2027-01-03',
            activeDayCount: 3,
            sessionCount: 3,
            durationSec: 255,
            steps: 85,
        });
    });

    it.each([
        ['+11:00', '2026-10-04T23:30:00+11:00', '2026-10-05T00:30:00+11:00', '2026-10-05'],
        ['+10:00', '2027-04-04T23:30:00+10:00', '2027-04-05T00:30:00+10:00', '2027-04-05'],
    ])(
        'ends a week at the entries’ own midnight, at offset %s',
        (_offset, sunday, monday, today) => {
            const entries = [
                createEntry({ startedAt: monday, steps: 70 }),
                createEntry({ startedAt: sunday, steps: 40 }),
            ];

            const { weeks } = getProgress(entries, today);

            expect(weeks.map((week) => week.steps)).toEqual([0, 0, 0, 0, 0, 0, 40, 70]);
        },
    );

    it('counts two sessions on one date as one active day', () => {
        const entries = [createEntry(), createEntry()];

        const { weeks } = getProgress(entries, '2027-03-26');

        expect(weeks[7]).toMatchObject({ activeDayCount: 1, sessionCount: 2 });
    });
});

describe('period', () => {
    it('sums only the entries of the eight weeks', () => {
        const entries = [
            createEntry({ startedAt: '2027-03-26T09:00:00+11:00', durationSec: 60, steps: 20 }),
            createEntry({ startedAt: '2027-02-01T00:00:00+11:00', durationSec: 90, steps: 30 }),
            createEntry({ startedAt: '2027-01-31T23:59:00+11:00', durationSec: 300, steps: 100 }),
        ];

        const { period } = getProgress(entries, '2027-03-26');

        expect(period).toEqual({
            firstDate: '2027-02-01',
            lastDate: '2027-03-28',
            activeDayCount: 2,
            sessionCount: 2,
            durationSec: 150,
            steps: 50,
        });
    });
});

describe('activeDates', () => {
    it('includes dates before the eight weeks', () => {
        const entries = [createEntry(), createEntry({ startedAt: '2025-06-01T09:00:00+10:00' })];

        const { activeDates } = getProgress(entries, '2027-03-26');

        expect(activeDates).toEqual(new Set(['2027-03-26', '2025-06-01']));
    });
});

describe('startDate', () => {
    it('is the earliest recorded date, even when that is not the oldest instant', () => {
        const entries = [
            createEntry({ startedAt: '2027-02-28T20:00:00-10:00' }),
            createEntry({ startedAt: '2027-03-01T08:00:00+13:00' }),
        ];

        const { startDate } = getProgress(entries, '2027-03-26');

        expect(startDate).toBe('2027-02-28');
    });

    it('is today when every entry has a later date', () => {
        const entries = [createEntry({ startedAt: '2027-04-01T08:00:00+13:00' })];

        const { startDate } = getProgress(entries, '2027-03-31');

        expect(startDate).toBe('2027-03-31');
    });
});

describe('speedSettings', () => {
    it('pairs the latest entry with the first in the whole log', () => {
        const entries = [
            createEntry({ startedAt: '2027-03-26T09:00:00+11:00', intervalSec: 3 }),
            createEntry({ startedAt: '2027-03-01T09:00:00+11:00', intervalSec: 2 }),
            createEntry({ startedAt: '2026-06-01T09:00:00+10:00', intervalSec: 4.5 }),
        ];

        const { speedSettings } = getProgress(entries, '2027-03-26');

        expect(speedSettings).toMatchObject([
            { firstEntry: { intervalSec: 4.5 }, latestEntry: { intervalSec: 3 } },
        ]);
    });

    it.each([
        ['challenges', { challengeId: 'opposites' }],
        ['levels', { level: 3 }],
        ['modes', { mode: 'seated' }],
    ])('never compares different %s', (_fieldName, changes) => {
        const entries = [
            createEntry({ intervalSec: 3 }),
            createEntry({ startedAt: '2027-03-01T09:00:00+11:00', intervalSec: 6, ...changes }),
        ];

        const { speedSettings } = getProgress(entries, '2027-03-26');

        expect(speedSettings).toMatchObject([
            { firstEntry: { intervalSec: 3 }, latestEntry: { intervalSec: 3 } },
            { firstEntry: { intervalSec: 6 }, latestEntry: { intervalSec: 6 } },
        ]);
    });

    it('lists the most recently used first', () => {
        const entries = [
            createEntry({ startedAt: '2027-03-26T09:00:00+11:00', level: 2 }),
            createEntry({ startedAt: '2027-03-25T09:00:00+11:00', level: 3 }),
            createEntry({ startedAt: '2027-03-24T09:00:00+11:00', level: 1 }),
            createEntry({ startedAt: '2027-03-23T09:00:00+11:00', level: 2 }),
        ];

        const { speedSettings } = getProgress(entries, '2027-03-26');

        expect(speedSettings.map(({ latestEntry }) => latestEntry.level)).toEqual([2, 3, 1]);
    });
});
