import { randomUUID } from 'node:crypto';

import { createEmitter } from '@/services/emitter';

import { createFakeFileCache, createFakeMailComposer, createFakeShareSheet } from './exports';
import { createFakeKeyValueStore } from './key-value-store';
import { createFakeMuteMonitor, createFakePromptPlayer } from './sound';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createFakeAppLifecycle() {
    const interruptions = createEmitter();
    const foregroundEvents = createEmitter();

    return {
        addInterruptionListener: interruptions.addListener,
        addForegroundListener: foregroundEvents.addListener,
        emitInterruption: interruptions.emit,
        emitForeground: foregroundEvents.emit,
    };
}

export function createFakeServices(storedValues: Iterable<[string, string]> = []) {
    const fileCache = createFakeFileCache();

    return {
        keyValueStore: createFakeKeyValueStore(storedValues),
        promptPlayer: createFakePromptPlayer(),
        muteMonitor: createFakeMuteMonitor(),
        appLifecycle: createFakeAppLifecycle(),
        haptics: { playImpact: jest.fn() },
        mailComposer: createFakeMailComposer(fileCache),
        shareSheet: createFakeShareSheet(fileCache),
        fileCache,
        createUuid: () => randomUUID(),
    };
}
