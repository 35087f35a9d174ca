import { router } from 'expo-router';

import type { Challenge } from '@/domain/challenges/types';
import { hasUnsavedEntry } from '@/stores/summary-store';

import { useAppStores } from './use-app-stores';

export function useStartSession(challenge: Challenge): () => void {
    const { sessionStore, settingsStore, summaryStore } = useAppStores();

    return () => {
        // A link can open Setup over an unsaved Summary, whose draft a new session would replace.
        if (hasUnsavedEntry(summaryStore.getState())) {
            router.dismissTo('/summary');
            return;
        }
        const { getSettings, persistSettings } = settingsStore.getState();
        persistSettings(challenge);
        sessionStore.getState().startSession(challenge, getSettings(challenge));
        router.navigate('/session', { dangerouslySingular: true });
    };
}
