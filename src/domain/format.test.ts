import { formatCount, formatDuration } from './format';

it.each([
    [0, '0 steps'],
    [1, '1 step'],
    [999, '999 steps'],
    [1000, '1,000 steps'],
    [1_234_567, '1,234,567 steps'],
])('formats a count of %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'step')).toBe(expectedText);
});

it.each([
    [5, '0:05'],
    [134, '2:14'],
    [3600, '60:00'],
])('formats %i seconds as "%s"', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
});
