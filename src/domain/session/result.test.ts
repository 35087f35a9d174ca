import { createRunningSession } from '@test/session-builders';

import { getDurationSec, isLoggable } from './result';

it.each([
    [9999, 4, false],
    [10_000, 4, true],
    [60_000, 0, false],
])('with %i active ms and %i steps, isLoggable is %s', (activeMs, stepCount, expectedResult) => {
    expect(isLoggable({ ...createRunningSession(), activeMs, stepCount })).toBe(expectedResult);
});

it.each([
    [9600, 9],
    [10_499, 10],
    [10_500, 11],
])('reports %i active ms as %i seconds', (activeMs, expectedSec) => {
    expect(getDurationSec({ ...createRunningSession(), activeMs })).toBe(expectedSec);
});
