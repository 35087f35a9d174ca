import type { LogEntry } from '@/domain/activity/log-entry';
import { createKeyValueStore } from '@/services/key-value-store';
import type { KeyValueStore } from '@/services/types';
import { listEntryKeys, writeEntry } from '@/storage/log-repository';
import { writeSettings } from '@/storage/settings-repository';

import { createHistory, createLargeHistory, getLastUsedSettings } from './sample-data';
import { isReload, type Scenario } from './scenarios';

/** Each sample history has its own instance, so it never mixes with a fresh install's data. */
function openSampleStore(id: string, createEntries: () => LogEntry[]): KeyValueStore {
    const store = createKeyValueStore(id);
    if (!isReload() && listEntryKeys(store).length === 0) {
        const entries = createEntries();
        entries.forEach((entry) => writeEntry(store, entry));
        getLastUsedSettings(entries).forEach((settings) => writeSettings(store, settings));
    }
    return store;
}

function openStore(scenarios: Set<Scenario>): KeyValueStore {
    if (scenarios.has('large-history')) {
        return openSampleStore('large-history', () => createLargeHistory(10_000));
    }
    if (scenarios.has('history')) {
        return openSampleStore('history', createHistory);
    }
    return createKeyValueStore();
}

function rejectWrite(key: string): never {
    throw new Error(`Scenario disk-full: cannot change key ${key}`);
}

export function createPreviewStorage(scenarios: Set<Scenario>): KeyValueStore {
    const store = openStore(scenarios);

    return scenarios.has('disk-full')
        ? { ...store, setString: rejectWrite, removeKey: rejectWrite }
        : store;
}
