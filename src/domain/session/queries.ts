import type { Session } from './types';
import type { Prompt } from '../challenges/types';

export function getIntervalMs(session: Session): number {
    return session.settings.intervalSec * 1000;
}

/** The active time that is left when the current phase starts. */
export function getRemainingMs(session: Session): number {
    return session.settings.durationMin * 60_000 - session.activeMs;
}

export function canFitInterval(session: Session): boolean {
    return getIntervalMs(session) <= getRemainingMs(session);
}

export function hasDeadline(session: Session): boolean {
    return session.state === 'countdown' || session.state === 'running';
}

export function isInProgress(session: Session | null): boolean {
    return session !== null && session.state !== 'finished' && session.state !== 'discarded';
}

function getActiveMs(session: Session, nowMs: number): number {
    const phaseMs = session.state === 'running' ? nowMs - session.phaseStartMs : 0;
    return session.activeMs + phaseMs;
}

export function getElapsedSec(session: Session, nowMs: number): number {
    return Math.floor(getActiveMs(session, nowMs) / 1000);
}

export function getSecondsToDeadline(session: Session, nowMs: number): number {
    return Math.ceil((session.deadlineMs - nowMs) / 1000);
}

/** The current prompt, from its start until it is counted. */
export function getPromptInProgress(session: Session): Prompt | null {
    return session.promptProgress ? session.currentPrompt : null;
}

/** The prompt that is on screen after the current countdown. */
export function getUpcomingPrompt(session: Session): Prompt {
    const keepsCurrentPrompt = session.promptProgress !== null || !canFitInterval(session);
    return session.currentPrompt && keepsCurrentPrompt ? session.currentPrompt : session.nextPrompt;
}

function getHalfwayMs(session: Session): number {
    return session.deadlineMs - getIntervalMs(session) / 2;
}

export function isAnswerRevealed(session: Session, nowMs: number): boolean {
    const { answerReveal } = session.settings;
    if (session.state !== 'running' || answerReveal === 'never') {
        return false;
    }
    const isPastHalfway = session.promptProgress === null || nowMs >= getHalfwayMs(session);
    return answerReveal === 'immediate' || isPastHalfway;
}

/** The first time after `nowMs` at which a session with a deadline can look different. */
export function getNextUpdateMs(session: Session, nowMs: number): number {
    if (session.state === 'countdown') {
        return session.deadlineMs - (getSecondsToDeadline(session, nowMs) - 1) * 1000;
    }
    const nextSecondMs = nowMs + 1000 - (getActiveMs(session, nowMs) % 1000);
    const updateTimesMs = [session.deadlineMs, nextSecondMs, getHalfwayMs(session)];

    return Math.min(...updateTimesMs.filter((timeMs) => timeMs > nowMs));
}
