import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportDocument } from '@/domain/activity/export-document';
import type { Services } from '@/services/types';
import { tryOperation } from '@/storage/records';

/** `opened` says only that a composer or share sheet appeared, never that anything was sent. */
type ExportResult = 'opened' | 'failed' | 'ignored';

type ExportState = {
    isSending: boolean;
    /** Tries the mail composer, then the share sheet. Ignored while another export is open. */
    sendDocument(createDocument: () => ExportDocument): Promise<ExportResult>;
};

export type ExportStore = StoreApi<ExportState>;

export function createExportStore(services: Services): ExportStore {
    const { fileCache, mailComposer, shareSheet, appLifecycle } = services;
    const unreleasedUris = new Set<string>();

    function releaseFile(uri: string): void {
        unreleasedUris.delete(uri);
        fileCache.releaseFile(uri);
    }

    function writeFile({ mimeType, fileName, content }: ExportDocument): Promise<string> {
        return mimeType === 'application/pdf'
            ? fileCache.writePdfFile(fileName, content)
            : fileCache.writeTextFile(fileName, content);
    }

    /** Resolves with whether the composer opened. */
    async function openComposer({ subject, body }: ExportDocument, uri: string): Promise<boolean> {
        try {
            if (!(await mailComposer.isAvailable())) {
                return false;
            }
            await mailComposer.composeMessage({ subject, body, attachmentUri: uri });
            return true;
        } catch {
            return false;
        }
    }

    async function deliverDocument(exportDocument: ExportDocument): Promise<void> {
        // On Android, opening a second composer means that the first one's promise never settles.
        unreleasedUris.forEach(releaseFile);

        const uri = await writeFile(exportDocument);
        unreleasedUris.add(uri);
        try {
            if (!(await openComposer(exportDocument, uri))) {
                await shareSheet.shareFile({ uri, mimeType: exportDocument.mimeType });
            }
        } finally {
            releaseFile(uri);
        }
    }

    const store = createStore<ExportState>()((set, get) => ({
        isSending: false,

        async sendDocument(createDocument) {
            if (get().isSending) {
                return 'ignored';
            }
            set({ isSending: true });
            try {
                await deliverDocument(createDocument());
                return 'opened';
            } catch {
                return 'failed';
            } finally {
                set({ isSending: false });
            }
        },
    }));

    // On Android, the user can return to the app without closing the composer.
    appLifecycle.addForegroundListener(() => store.setState({ isSending: false }));
    // A killed app leaves its last export in the cache.
    tryOperation(() => fileCache.deleteAllFiles());

    return store;
}
