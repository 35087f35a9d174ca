import type { RestSchedule } from '../settings';
import { canFitInterval, getIntervalMs, getPromptInProgress, getRemainingMs } from './queries';
import type { CountdownType, PromptFactory, Session } from './types';

const REST_TIMINGS: Record<RestSchedule, { workMs: number; restMs: number }> = {
    none: { workMs: Infinity, restMs: 0 },
    '20/20': { workMs: 20_000, restMs: 20_000 },
    '60/30': { workMs: 60_000, restMs: 30_000 },
    '120/60': { workMs: 120_000, restMs: 60_000 },
};

export function isRestDue(session: Session): boolean {
    const { workMs } = REST_TIMINGS[session.settings.restSchedule];
    return session.activeMs - session.activeMsAtLastRest >= workMs && canFitInterval(session);
}

export function startCountdown(session: Session, type: CountdownType, startMs: number): Session {
    const { restSchedule, countdownSec } = session.settings;
    const isRest = type === 'rest';

    return {
        ...session,
        state: 'countdown',
        countdownType: type,
        phaseStartMs: startMs,
        deadlineMs: startMs + (isRest ? REST_TIMINGS[restSchedule].restMs : countdownSec * 1000),
        activeMsAtLastRest: isRest ? session.activeMs : session.activeMsAtLastRest,
    };
}

/** Repeats an interrupted prompt, starts the next prompt, or runs the final remainder. */
export function startRunning(
    session: Session,
    startMs: number,
    createPrompt: PromptFactory,
): Session {
    const intervalMs = getIntervalMs(session);
    const runningSession: Session = { ...session, state: 'running', phaseStartMs: startMs };

    if (session.promptProgress) {
        const showingMs = canFitInterval(session) ? intervalMs : session.promptProgress.remainingMs;
        return { ...runningSession, deadlineMs: startMs + showingMs };
    }
    if (!canFitInterval(session)) {
        return { ...runningSession, deadlineMs: startMs + getRemainingMs(session) };
    }
    return {
        ...runningSession,
        deadlineMs: startMs + intervalMs,
        currentPrompt: session.nextPrompt,
        promptProgress: { remainingMs: intervalMs, longestShowingMs: 0 },
        nextPrompt: createPrompt(session.nextPrompt),
    };
}

/** Pauses the current phase at `endMs`, which is at or before its deadline. */
export function interruptPhase(session: Session, endMs: number): Session {
    if (session.state === 'countdown') {
        return { ...session, state: 'paused' };
    }
    const showingMs = endMs - session.phaseStartMs;

    return {
        ...session,
        state: 'paused',
        activeMs: session.activeMs + showingMs,
        promptProgress: session.promptProgress && {
            remainingMs: session.deadlineMs - endMs,
            longestShowingMs: Math.max(session.promptProgress.longestShowingMs, showingMs),
        },
    };
}

/** Counts the prompt in progress, if there is one. */
export function countPrompt(session: Session): Session {
    const prompt = getPromptInProgress(session);
    if (!prompt) {
        return session;
    }
    return {
        ...session,
        promptCount: session.promptCount + 1,
        stepCount: session.stepCount + prompt.targets.length,
        promptProgress: null,
    };
}

/** Runs the current phase to its deadline, and leaves the session paused or finished there. */
export function completePhase(session: Session): Session {
    const pausedSession = interruptPhase(session, session.deadlineMs);
    if (session.state === 'countdown') {
        return pausedSession;
    }
    const state = getRemainingMs(pausedSession) === 0 ? 'finished' : 'paused';
    return { ...countPrompt(pausedSession), state };
}
