import maxBy from 'lodash/maxBy';

import { DEFAULT_SETTINGS, type ChallengeSettings } from '../settings';
import type { Challenge } from './types';

export type StoredSettings = ChallengeSettings & { challengeId: string; updatedAt: string };

export function getDefaultSettings(challenge: Challenge): ChallengeSettings {
    return { ...DEFAULT_SETTINGS, ...challenge.defaults };
}

/**
 * The settings that `challenge` runs with. Until it has its own, it takes the three that describe
 * the user, not the exercise, from the challenge that was changed last.
 */
export function resolveSettings(
    challenge: Challenge,
    storedSettings: StoredSettings[],
): ChallengeSettings {
    const defaults = getDefaultSettings(challenge);

    const ownSettings = storedSettings.find(({ challengeId }) => challengeId === challenge.id);
    if (ownSettings) {
        return challenge.hasAudioOptions
            ? ownSettings
            : { ...ownSettings, language: defaults.language, volume: defaults.volume };
    }

    const { mode, clockArea, countdownSec } =
        maxBy(storedSettings, ({ updatedAt }) => Date.parse(updatedAt)) ?? defaults;
    return { ...defaults, mode, clockArea, countdownSec };
}
