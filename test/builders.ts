import type { LogEntry } from '@/domain/activity/log-entry';
import { getChallenge } from '@/domain/challenges/catalog';
import { getDefaultSettings, type StoredSettings } from '@/domain/challenges/resolve-settings';

/** Exactly 200 characters. */
export const LONGEST_NOTE =
    'Stepping back to 6 felt much steadier than last week. I kept one hand on the bench for the first minute, then let go. My left knee was a little stiff on the cross-over steps, so I kept them all short.';

let entryCount = 0;

export function createEntry(changes: Partial<LogEntry> = {}): LogEntry {
    entryCount += 1;

    return {
        id: `entry-${entryCount}`,
        challengeId: 'clock-numbers',
        startedAt: '2027-03-26T09:12:00+11:00',
        durationSec: 300,
        steps: 100,
        prompts: 100,
        level: 2,
        intervalSec: 3,
        mode: 'standing',
        clockArea: 'whole',
        answerReveal: 'immediate',
        note: '',
        createdAt: '2027-03-26T09:17:10+11:00',
        ...changes,
    };
}

export function createStoredSettings(
    challengeId: string,
    changes: Partial<StoredSettings> = {},
): StoredSettings {
    return {
        ...getDefaultSettings(getChallenge(challengeId)),
        challengeId,
        updatedAt: '2027-03-01T00:00:00.000Z',
        ...changes,
    };
}
