import { CHALLENGES } from '@/domain/challenges/catalog';
import type { StoredSettings } from '@/domain/challenges/resolve-settings';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { KeyValueStore } from '@/services/types';

import { readRecord, writeRecord } from './records';
import { preferencesSchema, settingsSchema } from './schemas';

const SETTINGS_KEY_PREFIX = 'settings:';
const PREFERENCES_KEY = 'preferences';

export function readAllSettings(store: KeyValueStore): StoredSettings[] {
    return CHALLENGES.map(({ id }) =>
        readRecord(store, SETTINGS_KEY_PREFIX + id, settingsSchema),
    ).filter((settings) => settings !== null);
}

export function writeSettings(store: KeyValueStore, settings: StoredSettings): boolean {
    return writeRecord(store, SETTINGS_KEY_PREFIX + settings.challengeId, settings);
}

export function readPreferences(store: KeyValueStore): Preferences {
    return readRecord(store, PREFERENCES_KEY, preferencesSchema) ?? DEFAULT_PREFERENCES;
}

export function writePreferences(store: KeyValueStore, preferences: Preferences): boolean {
    return writeRecord(store, PREFERENCES_KEY, preferences);
}
