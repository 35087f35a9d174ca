import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/domain/session/types';
import { useAppStores } from '@/hooks/use-app-stores';

/** The session changes at each prompt. As context, it renders only the components that read it. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
    const session = use(SessionContext);
    if (!session) {
        throw new Error('useSession requires a SessionContext provider');
    }
    return session;
}

/** Evaluates `query` at each session update, and renders when its result changes. */
export function useSessionQuery<Result>(
    query: (session: Session, nowMs: number) => Result,
): Result {
    const session = useSession();

    return useStore(useAppStores().sessionStore, (state) => query(session, state.nowMs));
}
