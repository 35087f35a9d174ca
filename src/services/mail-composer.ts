import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer, MailMessage } from './types';

async function composeMessage({ subject, body, attachmentUri }: MailMessage): Promise<void> {
    // The result is discarded because Android reports `sent` even after a cancellation.
    await composeAsync({ subject, body, attachments: [attachmentUri] });
}

export function createMailComposer(): MailComposer {
    return { isAvailable: isAvailableAsync, composeMessage };
}
