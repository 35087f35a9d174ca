import type { AppLifecycle, Services } from '@/services/types';
import { initializeSchemaVersion } from '@/storage/records';

import { createExportStore, type ExportStore } from './export-store';
import { createLogStore, type LogStore } from './log-store';
import { createPreferencesStore, type PreferencesStore } from './preferences-store';
import { createSessionStore, type SessionStore } from './session-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createSoundStore, type SoundStore } from './sound-store';
import { createSummaryStore, type SummaryStore } from './summary-store';

export type AppStores = {
    preferencesStore: PreferencesStore;
    settingsStore: SettingsStore;
    logStore: LogStore;
    summaryStore: SummaryStore;
    soundStore: SoundStore;
    sessionStore: SessionStore;
    exportStore: ExportStore;
    appLifecycle: AppLifecycle;
};

export function createAppStores(services: Services): AppStores {
    initializeSchemaVersion(services.keyValueStore);

    const preferencesStore = createPreferencesStore(services);
    const logStore = createLogStore(services);
    const summaryStore = createSummaryStore(services, logStore);
    const soundStore = createSoundStore(services, preferencesStore);

    return {
        preferencesStore,
        settingsStore: createSettingsStore(services),
        logStore,
        summaryStore,
        soundStore,
        sessionStore: createSessionStore({ services, soundStore, preferencesStore, summaryStore }),
        exportStore: createExportStore(services),
        appLifecycle: services.appLifecycle,
    };
}
