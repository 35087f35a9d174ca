import type { Session } from './types';
import type { LogEntry } from '../activity/log-entry';

const MIN_LOGGED_MS = 10_000;
const DRAFT_PERIOD_MS = 15_000;

export function isLoggable(finishedSession: Session): boolean {
    return finishedSession.activeMs >= MIN_LOGGED_MS && finishedSession.stepCount > 0;
}

function getDraftPeriodIndex(finishedSession: Session): number {
    return Math.floor(finishedSession.activeMs / DRAFT_PERIOD_MS);
}

/**
 * `stoppedSession` is what stopping `session` now would give, and `previousStoppedSession` is the
 * same for the previous update. A draft is due when the session first becomes loggable, at each
 * multiple of `DRAFT_PERIOD_MS`, and whenever active time stops advancing.
 */
export function isDraftDue(
    session: Session,
    stoppedSession: Session,
    previousStoppedSession: Session,
): boolean {
    if (session.state === 'countdown') {
        return stoppedSession.activeMs !== previousStoppedSession.activeMs;
    }
    return (
        session.state !== 'running' ||
        isLoggable(stoppedSession) !== isLoggable(previousStoppedSession) ||
        getDraftPeriodIndex(stoppedSession) !== getDraftPeriodIndex(previousStoppedSession)
    );
}

/** A session that is too short rounds down, so that 9.6 s is not shown as 0:10 and refused. */
export function getDurationSec(finishedSession: Session): number {
    const activeSec = finishedSession.activeMs / 1000;
    return finishedSession.activeMs < MIN_LOGGED_MS ? Math.floor(activeSec) : Math.round(activeSec);
}

export function createLogEntry(finishedSession: Session, createdAt: string): LogEntry {
    const { id, challengeId, startedAt, settings } = finishedSession;

    return {
        id,
        challengeId,
        startedAt,
        durationSec: getDurationSec(finishedSession),
        steps: finishedSession.stepCount,
        prompts: finishedSession.promptCount,
        level: settings.level,
        intervalSec: settings.intervalSec,
        mode: settings.mode,
        clockArea: settings.clockArea,
        answerReveal: settings.answerReveal,
        note: '',
        createdAt,
    };
}
