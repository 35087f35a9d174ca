import { createStore, type StoreApi } from 'zustand/vanilla';

import { insertEntry, type LogEntry } from '@/domain/activity/log-entry';
import type { Services } from '@/services/types';
import { readLog, removeEntry, removeLog, writeEntry, type Log } from '@/storage/log-repository';
import { tryOperation } from '@/storage/records';

/** Each action returns whether storage accepted it. The state always matches storage. */
type LogState = Log & {
    addEntry(entry: LogEntry): boolean;
    updateNote(entry: LogEntry, note: string): boolean;
    deleteEntry(entryId: string): boolean;
    deleteAllActivity(): boolean;
};

export type LogStore = StoreApi<LogState>;

export function createLogStore({ keyValueStore, fileCache }: Services): LogStore {
    return createStore<LogState>()((set, get) => ({
        ...readLog(keyValueStore),

        addEntry(entry) {
            const isWritten = writeEntry(keyValueStore, entry);
            if (isWritten) {
                set({ entries: insertEntry(get().entries, entry) });
            }
            return isWritten;
        },

        updateNote(editedEntry, note) {
            const updatedEntry = { ...editedEntry, note };
            const isWritten = writeEntry(keyValueStore, updatedEntry);
            if (isWritten) {
                set({
                    entries: get().entries.map((entry) =>
                        entry.id === updatedEntry.id ? updatedEntry : entry,
                    ),
                });
            }
            return isWritten;
        },

        deleteEntry(entryId) {
            const isRemoved = removeEntry(keyValueStore, entryId);
            if (isRemoved) {
                set({ entries: get().entries.filter((entry) => entry.id !== entryId) });
            }
            return isRemoved;
        },

        deleteAllActivity() {
            // Deleting the export files first frees the disk space that removing keys needs.
            const areFilesDeleted = tryOperation(() => fileCache.deleteAllFiles());
            const isLogRemoved = removeLog(keyValueStore);
            set(readLog(keyValueStore));
            return areFilesDeleted && isLogRemoved;
        },
    }));
}
