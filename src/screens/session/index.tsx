import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { isInProgress } from '@/domain/session/queries';
import type { Session } from '@/domain/session/types';
import { useAppStores } from '@/hooks/use-app-stores';

import { ActiveSession } from './active-session';

/** Leaves the route once its session has ended, or when a link opens it with no session. */
function SessionExit({ session }: { session: Session | null }): null {
    useFocusEffect(
        useCallback(() => {
            if (session?.state === 'discarded') {
                router.dismissTo(`/challenge/${session.challengeId}`);
            } else {
                router.replace('/summary');
            }
        }, [session]),
    );
    return null;
}

export function SessionScreen(): ReactElement {
    const session = useStore(useAppStores().sessionStore, (state) => state.session);

    return session && isInProgress(session) ? (
        <ActiveSession session={session} />
    ) : (
        <SessionExit session={session} />
    );
}
