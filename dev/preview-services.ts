import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';

import { createAppLifecycle } from '@/services/app-lifecycle';
import { createPromptPlayer } from '@/services/audio/prompt-player';
import { createHaptics } from '@/services/haptics';
import type { MuteMonitor, Services } from '@/services/types';

import { createExportStandIns } from './export-stand-ins';
import { createPreviewStorage } from './preview-storage';
import type { Scenario } from './scenarios';

/** A browser reports neither silent mode nor the device's volume, so the status is constant. */
function createConstantMuteMonitor(isSilentMode: boolean): MuteMonitor {
    return {
        getStatus: () => ({ isSilentMode, isMediaVolumeZero: false }),
        refreshStatus: noop,
        addStatusListener: () => noop,
    };
}

export function createPreviewServices(scenarios: Set<Scenario>): Services {
    return {
        ...createExportStandIns(scenarios),
        keyValueStore: createPreviewStorage(scenarios),
        promptPlayer: createPromptPlayer(),
        muteMonitor: createConstantMuteMonitor(scenarios.has('muted')),
        appLifecycle: createAppLifecycle(),
        haptics: createHaptics(),
        createUuid: randomUUID,
    };
}
