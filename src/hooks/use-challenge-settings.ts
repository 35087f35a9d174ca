import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Challenge } from '@/domain/challenges/types';
import type { ChallengeSettings } from '@/domain/settings';

import { useAppStores } from './use-app-stores';

export type SettingsBinding = {
    settings: ChallengeSettings;
    updateSettings(changes: Partial<ChallengeSettings>): void;
};

export function useChallengeSettings(challenge: Challenge): SettingsBinding {
    const { settingsStore } = useAppStores();
    const settings = useStore(
        settingsStore,
        useShallow((state) => state.getSettings(challenge)),
    );

    return {
        settings,
        updateSettings: (changes) => settingsStore.getState().updateSettings(challenge, changes),
    };
}
