import isEqual from 'lodash/isEqual';
import { Platform } from 'react-native';
import {
    addRingerListener,
    addSilentListener,
    addVolumeListener,
    getRingerMode,
    getVolume,
    Mode,
    RINGER_MODE,
    type VolumeResult,
} from 'react-native-volume-manager';

import { createAppLifecycle } from './app-lifecycle';
import { createEmitter } from './emitter';
import type { MuteMonitor, MuteStatus } from './types';

/** On iOS, `getVolume` reads a system slider that can hold 0 just after its creation at launch. */
const LAUNCH_REFRESH_DELAY_MS = 1_000;

/** Call once per launch: iOS sends the silent switch's initial value to the first listener only. */
export function createMuteMonitor(): MuteMonitor {
    const statusEmitter = createEmitter<MuteStatus>();
    let status: MuteStatus = { isSilentMode: false, isMediaVolumeZero: false };

    function updateStatus(changes: Partial<MuteStatus>): void {
        const nextStatus = { ...status, ...changes };
        if (!isEqual(nextStatus, status)) {
            status = nextStatus;
            statusEmitter.emit(status);
        }
    }

    // Only Android's events have a `type`, and they cover every stream.
    function handleVolume({ volume, type = 'music' }: VolumeResult): void {
        if (type === 'music') {
            updateStatus({ isMediaVolumeZero: volume === 0 });
        }
    }

    // Neither native method has a path that rejects.
    function refreshStatus(): void {
        getVolume().then(handleVolume);
        if (Platform.OS === 'android') {
            getRingerMode().then((ringerMode) =>
                updateStatus({ isSilentMode: ringerMode === RINGER_MODE.silent }),
            );
        }
    }

    addVolumeListener(handleVolume);
    if (Platform.OS === 'android') {
        // The event's `status` field is also true in vibrate mode.
        addRingerListener(({ mode }) => updateStatus({ isSilentMode: mode === Mode.SILENT }));
    } else {
        addSilentListener(({ isMuted }) => updateStatus({ isSilentMode: isMuted }));
    }
    // A volume change in the background sends no event, then or later.
    createAppLifecycle().addForegroundListener(refreshStatus);

    refreshStatus();
    setTimeout(refreshStatus, LAUNCH_REFRESH_DELAY_MS);

    return { getStatus: () => status, refreshStatus, addStatusListener: statusEmitter.addListener };
}
