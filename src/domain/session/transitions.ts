import {
    completePhase,
    countPrompt,
    interruptPhase,
    isRestDue,
    startCountdown,
    startRunning,
} from './phases';
import { canFitInterval, getIntervalMs, hasDeadline } from './queries';
import type { PromptFactory, Session } from './types';

type SessionOptions = Pick<Session, 'id' | 'challengeId' | 'settings' | 'startedAt' | 'nextPrompt'>;

export function createSession(options: SessionOptions, nowMs: number): Session {
    return {
        ...options,
        state: 'countdown',
        countdownType: 'start',
        phaseStartMs: nowMs,
        deadlineMs: nowMs + options.settings.countdownSec * 1000,
        activeMs: 0,
        activeMsAtLastRest: 0,
        promptCount: 0,
        stepCount: 0,
        currentPrompt: null,
        promptProgress: null,
    };
}

/** Each phase starts at the previous deadline, not at `nowMs`, so lateness never accumulates. */
export function advanceSession(
    session: Session,
    nowMs: number,
    createPrompt: PromptFactory,
): Session {
    if (!hasDeadline(session) || nowMs < session.deadlineMs) {
        return session;
    }
    const sessionAtDeadline = completePhase(session);

    const isDeadlineMissed = nowMs - session.deadlineMs >= getIntervalMs(session);
    const wasLastPrompt = session.state === 'running' && !canFitInterval(sessionAtDeadline);
    if (sessionAtDeadline.state === 'finished' || (isDeadlineMissed && !wasLastPrompt)) {
        return sessionAtDeadline;
    }

    const nextSession =
        session.state === 'running' && isRestDue(sessionAtDeadline)
            ? startCountdown(sessionAtDeadline, 'rest', session.deadlineMs)
            : startRunning(sessionAtDeadline, session.deadlineMs, createPrompt);

    // A phase that is shorter than the timer's lateness has already ended.
    return advanceSession(nextSession, nowMs, createPrompt);
}

export function pauseSession(session: Session, nowMs: number): Session {
    if (!hasDeadline(session)) {
        return session;
    }
    return nowMs < session.deadlineMs ? interruptPhase(session, nowMs) : completePhase(session);
}

export function resumeSession(session: Session, nowMs: number): Session {
    return session.state === 'paused' ? startCountdown(session, 'resume', nowMs) : session;
}

export function cancelCountdown(session: Session): Session {
    if (session.state !== 'countdown') {
        return session;
    }
    return { ...session, state: session.countdownType === 'start' ? 'discarded' : 'paused' };
}

/** The prompt in progress counts if one uninterrupted showing lasted half of the interval. */
export function stopSession(session: Session, nowMs: number): Session {
    const pausedSession = pauseSession(session, nowMs);
    if (pausedSession.state !== 'paused') {
        return pausedSession;
    }
    const longestShowingMs = pausedSession.promptProgress?.longestShowingMs ?? 0;
    const isAnswered = longestShowingMs >= getIntervalMs(session) / 2;

    return { ...(isAnswered ? countPrompt(pausedSession) : pausedSession), state: 'finished' };
}
