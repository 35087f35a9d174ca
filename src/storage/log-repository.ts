import { sortNewestFirst, type LogEntry } from '@/domain/activity/log-entry';
import type { KeyValueStore } from '@/services/types';

import { readRecord, removeRecord, writeRecord } from './records';
import { logEntrySchema } from './schemas';

const ENTRY_KEY_PREFIX = 'entry:';
const DRAFT_KEY = 'draftEntry';

export type Log = {
    /** Newest first. */
    entries: LogEntry[];
    /** Records that failed validation. They stay in storage. */
    unreadableCount: number;
};

export function listEntryKeys(store: KeyValueStore): string[] {
    return store.getAllKeys().filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
}

export function readLog(store: KeyValueStore): Log {
    const keys = listEntryKeys(store);
    const entries: LogEntry[] = [];

    for (const key of keys) {
        const entry = readRecord(store, key, logEntrySchema);
        // An entry under another id's key could be neither edited nor deleted.
        if (entry && key === ENTRY_KEY_PREFIX + entry.id) {
            entries.push(entry);
        }
    }
    return { entries: sortNewestFirst(entries), unreadableCount: keys.length - entries.length };
}

export function writeEntry(store: KeyValueStore, entry: LogEntry): boolean {
    return writeRecord(store, ENTRY_KEY_PREFIX + entry.id, entry);
}

export function removeEntry(store: KeyValueStore, entryId: string): boolean {
    // A draft that outlived its save would offer the deleted entry again at the next launch.
    return removeDraft(store, entryId) && removeRecord(store, ENTRY_KEY_PREFIX + entryId);
}

/** Removes the draft and every entry, readable or not. Stops at the first failure. */
export function removeLog(store: KeyValueStore): boolean {
    return [DRAFT_KEY, ...listEntryKeys(store)].every((key) => removeRecord(store, key));
}

export function readDraft(store: KeyValueStore): LogEntry | null {
    return readRecord(store, DRAFT_KEY, logEntrySchema);
}

export function writeDraft(store: KeyValueStore, entry: LogEntry): boolean {
    return writeRecord(store, DRAFT_KEY, entry);
}

/** Leaves a draft of any other entry in place. */
export function removeDraft(store: KeyValueStore, entryId: string): boolean {
    return readDraft(store)?.id !== entryId || removeRecord(store, DRAFT_KEY);
}
