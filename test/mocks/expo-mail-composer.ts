// Models MailComposerModule.swift and MailComposerModule.kt.
import type { MailComposerOptions } from 'expo-mail-composer';
import { Platform } from 'react-native';

let resolveComposer: (result: { status: string }) => void;

export const mailDevice = {
    hasMailApp: true,
    openMessage: null as MailComposerOptions | null,
    reset() {
        mailDevice.hasMailApp = true;
        mailDevice.openMessage = null;
    },
    closeComposer(status: 'sent' | 'saved' | 'cancelled') {
        mailDevice.openMessage = null;
        resolveComposer({ status: Platform.OS === 'android' ? 'sent' : status });
    },
};

export async function isAvailableAsync() {
    return mailDevice.hasMailApp;
}

export async function composeAsync(options: MailComposerOptions) {
    if (!mailDevice.hasMailApp) {
        throw new Error('No mail app is available');
    }
    if (Platform.OS === 'ios' && mailDevice.openMessage !== null) {
        throw new Error('A composer is already open');
    }
    mailDevice.openMessage = options;
    return new Promise((resolve) => (resolveComposer = resolve));
}
