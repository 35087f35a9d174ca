import { addMonths, countActiveDays, listMonthWeeks } from './calendar';

describe('addMonths', () => {
    it.each([
        ['2027-01', -1, '2026-12'],
        ['2026-12', 1, '2027-01'],
        ['2027-03', -1, '2027-02'],
    ])('moves %s by %i to %s', (month, monthCount, expectedMonth) => {
        expect(addMonths(month, monthCount)).toBe(expectedMonth);
    });
});

describe('listMonthWeeks', () => {
    it.each([
        ['2027-02', 4, '2027-02-01', '2027-02-28'],
        ['2028-02', 5, '2028-01-31', '2028-03-05'],
        ['2027-01', 5, '2026-12-28', '2027-01-31'],
        ['2026-12', 5, '2026-11-30', '2027-01-03'],
        ['2026-11', 6, '2026-10-26', '2026-12-06'],
    ])('covers %s with %i weeks from %s to %s', (month, weekCount, firstDate, lastDate) => {
        const weeks = listMonthWeeks(month);

        expect(weeks).toHaveLength(weekCount);
        expect([weeks[0][0], weeks.at(-1)[6]]).toEqual([firstDate, lastDate]);
    });
});

describe('countActiveDays', () => {
    it('counts only the dates of that month and year', () => {
        const activeDates = new Set(['2027-03-31', '2027-03-01', '2027-02-28', '2026-03-15']);

        const dayCount = countActiveDays(activeDates, '2027-03');

        expect(dayCount).toBe(2);
    });
});
