import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPromptScope } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import { isInProgress } from '@/domain/session/queries';
import { isDraftDue } from '@/domain/session/result';
import {
    cancelCountdown,
    createSession,
    pauseSession,
    resumeSession,
    stopSession,
} from '@/domain/session/transitions';
import type { PromptFactory, Session } from '@/domain/session/types';
import type { ChallengeSettings } from '@/domain/settings';

import { createSessionCues, type CueDependencies } from './session-cues';
import { getMonotonicMs, startSessionRunner, type SessionRunner } from './session-runner';
import type { SummaryStore } from './summary-store';

type SessionState = {
    session: Session | null;
    /** The monotonic time of the last update. Screens derive every changing figure from it. */
    nowMs: number;
    /** Does nothing while another session is in progress. */
    startSession(challenge: Challenge, settings: ChallengeSettings): void;
    pauseSession(): void;
    resumeSession(): void;
    cancelCountdown(): void;
    stopSession(): void;
};

export type SessionStore = StoreApi<SessionState>;

type SessionDependencies = CueDependencies & { summaryStore: SummaryStore };

export function createSessionStore(dependencies: SessionDependencies): SessionStore {
    const { services, summaryStore } = dependencies;
    const { saveDraft, openSummary } = summaryStore.getState();
    let runner: SessionRunner | undefined;

    function startSession(challenge: Challenge, settings: ChallengeSettings): void {
        if (isInProgress(store.getState().session)) {
            return;
        }
        const cues = createSessionCues(dependencies, challenge, settings);
        const scope = getPromptScope(challenge, settings.level, settings.clockArea);
        const createPrompt: PromptFactory = (previousPrompt) =>
            challenge.createPrompt({ ...scope, previousPrompt });
        const initialSession = createSession(
            {
                challengeId: challenge.id,
                settings,
                startedAt: dayjs().format(),
                nextPrompt: createPrompt(null),
                id: services.createUuid(),
            },
            getMonotonicMs(),
        );
        let previousStoppedSession = initialSession;

        runner = startSessionRunner(initialSession, createPrompt, (session, nowMs) => {
            const stoppedSession = stopSession(session, nowMs);
            if (isDraftDue(session, stoppedSession, previousStoppedSession)) {
                saveDraft(stoppedSession);
            }
            previousStoppedSession = stoppedSession;

            if (session.state === 'finished') {
                openSummary(session);
            }
            store.setState({ session, nowMs });
            cues.playCues(session, nowMs);
        });
    }

    const store: SessionStore = createStore<SessionState>()(() => ({
        session: null,
        nowMs: 0,
        startSession,
        pauseSession: () => runner?.applyTransition(pauseSession),
        resumeSession: () => runner?.applyTransition(resumeSession),
        cancelCountdown: () => runner?.applyTransition(cancelCountdown),
        stopSession: () => runner?.applyTransition(stopSession),
    }));

    services.appLifecycle.addInterruptionListener(store.getState().pauseSession);

    return store;
}
