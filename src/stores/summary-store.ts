import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LogEntry } from '@/domain/activity/log-entry';
import { createLogEntry, isLoggable } from '@/domain/session/result';
import type { Session } from '@/domain/session/types';
import type { Services } from '@/services/types';
import { readDraft, removeDraft, writeDraft } from '@/storage/log-repository';

import type { LogStore } from './log-store';

/** `recovered` is a draft that an earlier launch left unsaved. */
export type SummaryStatus = 'finished' | 'recovered' | 'saveFailed' | 'tooShort';

export type Summary = { entry: LogEntry; status: SummaryStatus };

type SummaryState = {
    /** Outlives `isOpen`, so that the screen keeps its content while it animates out. */
    summary: Summary | null;
    isOpen: boolean;
    /** A failed write is ignored: it must not interrupt the exercise, and Save reports its own. */
    saveDraft(finishedSession: Session): void;
    openSummary(finishedSession: Session): void;
    setNote(note: string): void;
    saveEntry(): void;
    closeSummary(): void;
};

export type SummaryStore = StoreApi<SummaryState>;

export function hasUnsavedEntry({ summary, isOpen }: SummaryState): boolean {
    return isOpen && summary?.status !== 'tooShort';
}

export function createSummaryStore(
    { keyValueStore, appLifecycle }: Services,
    logStore: LogStore,
): SummaryStore {
    const draft = readDraft(keyValueStore);
    const isDraftUnsaved =
        draft !== null && !logStore.getState().entries.some((entry) => entry.id === draft.id);

    function removeClosedDraft(): void {
        const { summary, isOpen } = store.getState();
        if (summary && !isOpen) {
            removeDraft(keyValueStore, summary.entry.id);
        }
    }

    const store = createStore<SummaryState>()((set, get) => ({
        summary: isDraftUnsaved ? { entry: draft, status: 'recovered' } : null,
        isOpen: isDraftUnsaved,

        saveDraft(finishedSession) {
            if (isLoggable(finishedSession)) {
                writeDraft(keyValueStore, createLogEntry(finishedSession, dayjs().format()));
            }
        },

        openSummary(finishedSession) {
            const entry = createLogEntry(finishedSession, dayjs().format());
            const status = isLoggable(finishedSession) ? 'finished' : 'tooShort';
            set({ summary: { entry, status }, isOpen: true });
        },

        setNote(note) {
            const { summary, isOpen } = get();
            if (summary && isOpen) {
                const entry = { ...summary.entry, note };
                set({ summary: { ...summary, entry } });
                writeDraft(keyValueStore, entry);
            }
        },

        saveEntry() {
            const { summary, isOpen, closeSummary } = get();
            if (!summary || !isOpen) {
                return;
            }
            if (logStore.getState().addEntry({ ...summary.entry, createdAt: dayjs().format() })) {
                closeSummary();
            } else {
                set({ summary: { ...summary, status: 'saveFailed' } });
            }
        },

        closeSummary() {
            set({ isOpen: false });
            removeClosedDraft();
        },
    }));

    // The removal fails on a full disk, and the user may have left the app to free some space.
    appLifecycle.addForegroundListener(removeClosedDraft);

    return store;
}
