import { useStore } from 'zustand';

import type { Session } from '@/domain/session/types';
import { useAppStores } from '@/hooks/use-app-stores';

/** Evaluates `query` at each session update, and renders only when its result changes. */
export function useSessionQuery<Result>(
    session: Session,
    query: (session: Session, nowMs: number) => Result,
): Result {
    return useStore(useAppStores().sessionStore, (state) => query(session, state.nowMs));
}
