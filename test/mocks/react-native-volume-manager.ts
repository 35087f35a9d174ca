// Models the library's Objective-C, Swift, Java and Kotlin modules.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { audioState } from './audio-state';

export const RINGER_MODE = { silent: 0, vibrate: 1, normal: 2 };
export const Mode = { SILENT: 'SILENT', VIBRATE: 'VIBRATE', NORMAL: 'NORMAL', MUTED: 'MUTED' };

const INITIAL_STATE = { mediaVolume: 0.5, ringerMode: 'normal', isInBackground: false };
const SILENT_SWITCH_POLL_INTERVAL_MS = 2_000;

const emitter = new EventEmitter();
const state = { ...INITIAL_STATE };
let reportedIsMuted: boolean | undefined;

function addListener(eventName: string, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
}

function pollSilentSwitch() {
    const isMuted = state.ringerMode === 'silent';
    if (!state.isInBackground && isMuted !== reportedIsMuted) {
        emitter.emit('silent', { isMuted, initialQuery: reportedIsMuted === undefined });
        reportedIsMuted = isMuted;
    }
}

function getRingerEvent() {
    if (state.ringerMode === 'normal' && state.mediaVolume === 0) {
        return { status: true, mode: Mode.MUTED };
    }
    return { status: state.ringerMode !== 'normal', mode: state.ringerMode.toUpperCase() };
}

export async function getVolume() {
    return { volume: state.mediaVolume };
}

export async function getRingerMode() {
    return Platform.OS === 'android' ? RINGER_MODE[state.ringerMode] : undefined;
}

export function addVolumeListener(listener) {
    return addListener('volume', listener);
}

export function addRingerListener(listener) {
    return addListener('ringer', listener);
}

export function addSilentListener(listener) {
    if (Platform.OS === 'ios') {
        setInterval(pollSilentSwitch, SILENT_SWITCH_POLL_INTERVAL_MS);
    }
    return addListener('silent', listener);
}

/** User and system events for tests. Not part of the library's API. */
export const volumeDevice = {
    reset() {
        emitter.removeAllListeners();
        Object.assign(state, INITIAL_STATE);
        reportedIsMuted = undefined;
    },
    setMediaVolume(volume: number) {
        state.mediaVolume = volume;
        if (state.isInBackground) {
            return;
        }
        if (Platform.OS === 'android') {
            emitter.emit('volume', { volume, type: 'music' });
        } else if (audioState.isActive) {
            // The module observes `outputVolume`, which only an active AVAudioSession updates.
            emitter.emit('volume', { volume });
        }
    },
    setMediaVolumeWithoutEvent(volume: number) {
        state.mediaVolume = volume;
    },
    setAlarmVolume(volume: number) {
        if (Platform.OS === 'android') {
            emitter.emit('volume', { volume, type: 'alarm' });
        }
    },
    /** On iOS, `silent` is the silent switch, and the next poll reports it. */
    setRingerMode(ringerMode: keyof typeof RINGER_MODE) {
        state.ringerMode = ringerMode;
        if (Platform.OS === 'android' && !state.isInBackground) {
            emitter.emit('ringer', getRingerEvent());
        }
    },
    enterBackground() {
        state.isInBackground = true;
    },
    enterForeground() {
        state.isInBackground = false;
    },
};
