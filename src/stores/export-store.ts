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
        const uri = await writeFile(exportDocument);
        try {
            if (!(await openComposer(exportDocument, uri))) {
                await shareSheet.shareFile({ uri, mimeType: exportDocument.mimeType });
            }
        } finally {
            fileCache.releaseFile(uri);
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

    // On Android the composer's promise may never settle.
    appLifecycle.addForegroundListener(() => store.setState({ isSending: false }));
    // A killed app leaves its last export in the cache.
    tryOperation(() => fileCache.deleteAllFiles());

    return store;
}
