import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveSettings, type StoredSettings } from '@/domain/challenges/resolve-settings';
import type { Challenge } from '@/domain/challenges/types';
import type { ChallengeSettings } from '@/domain/settings';
import type { Services } from '@/services/types';
import { readAllSettings, writeSettings } from '@/storage/settings-repository';

type SettingsState = {
    storedSettings: StoredSettings[];
    /** Challenges whose last write failed. Their settings apply until the app closes. */
    unsavedChallengeIds: string[];
    getSettings(challenge: Challenge): ChallengeSettings;
    updateSettings(challenge: Challenge, changes: Partial<ChallengeSettings>): void;
    /** Stores settings that are inherited or unsaved, so that the next session has the same. */
    persistSettings(challenge: Challenge): void;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ keyValueStore }: Services): SettingsStore {
    return createStore<SettingsState>()((set, get) => ({
        storedSettings: readAllSettings(keyValueStore),
        unsavedChallengeIds: [],

        getSettings: (challenge) => resolveSettings(challenge, get().storedSettings),

        updateSettings(challenge, changes) {
            const { storedSettings, unsavedChallengeIds, getSettings } = get();
            const settings: StoredSettings = {
                ...getSettings(challenge),
                ...changes,
                challengeId: challenge.id,
                updatedAt: dayjs().toISOString(),
            };
            const otherSettings = storedSettings.filter(
                ({ challengeId }) => challengeId !== challenge.id,
            );
            const otherIds = unsavedChallengeIds.filter((id) => id !== challenge.id);
            const isWritten = writeSettings(keyValueStore, settings);

            set({
                storedSettings: [settings, ...otherSettings],
                unsavedChallengeIds: isWritten ? otherIds : [...otherIds, challenge.id],
            });
        },

        persistSettings(challenge) {
            const { storedSettings, unsavedChallengeIds, updateSettings } = get();
            const hasOwnSettings = storedSettings.some(
                ({ challengeId }) => challengeId === challenge.id,
            );
            if (!hasOwnSettings || unsavedChallengeIds.includes(challenge.id)) {
                updateSettings(challenge, {});
            }
        },
    }));
}
