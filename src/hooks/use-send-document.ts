import { useState } from 'react';
import { useStore } from 'zustand';

import type { ExportDocument } from '@/domain/activity/export-document';

import { useAppStores } from './use-app-stores';

type DocumentSender = {
    isSending: boolean;
    /** Set after a failed attempt, until the next one. */
    errorMessage: string | null;
    sendDocument(): Promise<void>;
};

export function useSendDocument(createDocument: () => ExportDocument): DocumentSender {
    const { isSending, sendDocument } = useStore(useAppStores().exportStore);
    const [hasFailed, setHasFailed] = useState(false);

    return {
        isSending,
        errorMessage: hasFailed ? 'Could not open email. Your log is saved on this device.' : null,
        async sendDocument() {
            setHasFailed(false);
            setHasFailed((await sendDocument(createDocument)) === 'failed');
        },
    };
}
