import { createStoredSettings } from '@test/builders';

import { getChallenge } from './catalog';
import { resolveSettings } from './resolve-settings';

it.each([
    ['simple-colours', 4, 'immediate'],
    ['clock-numbers', 4, 'immediate'],
    ['clock-times', 6, 'immediate'],
    ['clock-sums', 6, 'immediate'],
    ['opposites', 5, 'immediate'],
    ['months', 5, 'halfway'],
    ['step-or-stay', 4, 'immediate'],
    ['one-back', 5, 'halfway'],
])('defaults %s to %d s with answerReveal %s', (challengeId, intervalSec, answerReveal) => {
    expect(resolveSettings(getChallenge(challengeId), [])).toEqual({
        intervalSec,
        answerReveal,
        level: 1,
        durationMin: 2,
        mode: 'standing',
        language: 'en',
        volume: 100,
        clockArea: 'whole',
        countdownSec: 3,
        restSchedule: 'none',
    });
});

describe('with stored settings for other challenges', () => {
    const storedSettings = [
        createStoredSettings('opposites', { mode: 'seated', updatedAt: '2027-03-01T09:00:00Z' }),
        createStoredSettings('clock-sums', {
            mode: 'wheelchair',
            clockArea: 'front',
            countdownSec: 10,
            level: 3,
            language: 'de',
            updatedAt: '2027-03-02T09:00:00Z',
        }),
    ];

    it('inherits only mode, clockArea and countdownSec from the last changed', () => {
        expect(resolveSettings(getChallenge('months'), storedSettings)).toMatchObject({
            mode: 'wheelchair',
            clockArea: 'front',
            countdownSec: 10,
            level: 1,
            language: 'en',
        });
    });

    it('inherits nothing into a challenge that has its own settings', () => {
        expect(resolveSettings(getChallenge('opposites'), storedSettings).mode).toBe('seated');
    });
});

it('ignores a stored language for a challenge without audio options', () => {
    const storedSettings = [createStoredSettings('simple-colours', { language: 'de' })];

    expect(resolveSettings(getChallenge('simple-colours'), storedSettings).language).toBe('en');
});
