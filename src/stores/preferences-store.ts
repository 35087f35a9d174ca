import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Preferences } from '@/domain/preferences';
import type { Services } from '@/services/types';
import { readPreferences, writePreferences } from '@/storage/settings-repository';

type PreferencesState = {
    preferences: Preferences;
    /** The last write failed, so `preferences` apply only until the app closes. */
    hasWriteFailed: boolean;
    updatePreferences(changes: Partial<Preferences>): void;
};

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore({ keyValueStore }: Services): PreferencesStore {
    return createStore<PreferencesState>()((set, get) => ({
        preferences: readPreferences(keyValueStore),
        hasWriteFailed: false,

        updatePreferences(changes) {
            const preferences = { ...get().preferences, ...changes };
            set({ preferences, hasWriteFailed: !writePreferences(keyValueStore, preferences) });
        },
    }));
}
