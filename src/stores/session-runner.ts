import { getNextUpdateMs, hasDeadline } from '@/domain/session/queries';
import { advanceSession } from '@/domain/session/transitions';
import type { PromptFactory, Session } from '@/domain/session/types';

type Transition = (session: Session, nowMs: number) => Session;

export type SessionRunner = {
    applyTransition(transition: Transition): void;
};

/** Whole milliseconds keep the sums of phase lengths exact. */
export function getMonotonicMs(): number {
    return Math.floor(performance.now());
}

/** Drives `initialSession` with a single timeout, and reports every update to `onUpdate`. */
export function startSessionRunner(
    initialSession: Session,
    createPrompt: PromptFactory,
    onUpdate: (session: Session, nowMs: number) => void,
): SessionRunner {
    let session = initialSession;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function applyTransition(transition: Transition): void {
        const nowMs = getMonotonicMs();
        const nextSession = transition(session, nowMs);
        if (nextSession === session && !hasDeadline(session)) {
            return;
        }
        session = nextSession;

        clearTimeout(timeout);
        if (hasDeadline(session)) {
            timeout = setTimeout(handleTimeout, getNextUpdateMs(session, nowMs) - getMonotonicMs());
        }
        onUpdate(session, nowMs);
    }

    function handleTimeout(): void {
        applyTransition((current, nowMs) => advanceSession(current, nowMs, createPrompt));
    }

    handleTimeout();
    return { applyTransition };
}
