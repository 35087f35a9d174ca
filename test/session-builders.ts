import { advanceSession, createSession } from '@/domain/session/transitions';
import type { Session } from '@/domain/session/types';
import { DEFAULT_SETTINGS, type ChallengeSettings } from '@/domain/settings';

/** Prompts have two targets, and their text counts up from 1. */
export function createNumberedPrompt(previousPrompt) {
    return { text: String(Number(previousPrompt?.text ?? 0) + 1), audioKeys: [], targets: [3, 9] };
}

/** A session whose first countdown ends at time 0. */
export function createCountdownSession(changes: Partial<ChallengeSettings> = {}) {
    const settings = { ...DEFAULT_SETTINGS, durationMin: 1, ...changes };

    return createSession(
        {
            id: 'session-1',
            challengeId: 'clock-numbers',
            startedAt: '2027-03-26T09:12:00+11:00',
            settings,
            nextPrompt: createNumberedPrompt(null),
        },
        -settings.countdownSec * 1000,
    );
}

/** A session whose first prompt starts at time 0. */
export function createRunningSession(changes: Partial<ChallengeSettings> = {}) {
    return runUntil(createCountdownSession(changes), 0);
}

/** Fires every timer up to `endMs` exactly on time. */
export function runUntil(initialSession: Session, endMs: number) {
    let session = initialSession;
    while (['countdown', 'running'].includes(session.state) && session.deadlineMs <= endMs) {
        session = advanceSession(session, session.deadlineMs, createNumberedPrompt);
    }
    return session;
}
