import { randomUUID } from 'expo-crypto';

import { createAppLifecycle } from './app-lifecycle';
import { createPromptPlayer } from './audio/prompt-player';
import { createFileCache } from './file-cache';
import { createHaptics } from './haptics';
import { createKeyValueStore } from './key-value-store';
import { createMailComposer } from './mail-composer';
import { createMuteMonitor } from './mute-monitor';
import { createShareSheet } from './share-sheet';
import type { Services } from './types';

export function createDeviceServices(): Services {
    return {
        keyValueStore: createKeyValueStore(),
        promptPlayer: createPromptPlayer(),
        muteMonitor: createMuteMonitor(),
        appLifecycle: createAppLifecycle(),
        haptics: createHaptics(),
        mailComposer: createMailComposer(),
        shareSheet: createShareSheet(),
        fileCache: createFileCache(),
        createUuid: randomUUID,
    };
}
