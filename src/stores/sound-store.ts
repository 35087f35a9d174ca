import { createStore, type StoreApi } from 'zustand/vanilla';

import { VOLUME_RANGE } from '@/domain/settings';
import { getPlaybackMs, type ClipSequence } from '@/domain/speech/playback';
import { getMuteCause } from '@/domain/speech/sound-status';
import type { MuteStatus, PlaybackRequest, Services } from '@/services/types';

import type { PreferencesStore } from './preferences-store';

/** Allows for loading the clips and activating the audio session before playback starts. */
const STOP_MARGIN_MS = 1000;

/** Each `volume` is a challenge's setting, from 0 to 100. Nothing plays while sound is muted. */
type SoundState = {
    muteStatus: MuteStatus;
    hasPlaybackFailed: boolean;
    preloadSequence(sequence: ClipSequence, volume: number): void;
    /** Other apps' audio stays lowered until `stopPlayback`. */
    playSequence(sequence: ClipSequence, volume: number): void;
    /** Plays `sequence`, then restores other apps' audio. */
    playSequenceAndStop(sequence: ClipSequence, volume: number): void;
    stopPlayback(): void;
};

export type SoundStore = StoreApi<SoundState>;

function createRequest(sequence: ClipSequence, volume: number): PlaybackRequest {
    return { ...sequence, volume: volume / VOLUME_RANGE.max };
}

export function createSoundStore(
    { promptPlayer, muteMonitor, appLifecycle }: Services,
    preferencesStore: PreferencesStore,
): SoundStore {
    let stopTimeout: ReturnType<typeof setTimeout> | undefined;

    function isMuted(volume: number): boolean {
        const { playsInSilentMode } = preferencesStore.getState().preferences;
        return getMuteCause({ ...store.getState().muteStatus, playsInSilentMode, volume }) !== null;
    }

    function stopPlayback(): void {
        clearTimeout(stopTimeout);
        promptPlayer.stop();
    }

    function playSequence(sequence: ClipSequence, volume: number): void {
        if (!isMuted(volume)) {
            clearTimeout(stopTimeout);
            promptPlayer.play(createRequest(sequence, volume));
        }
    }

    const store = createStore<SoundState>()(() => ({
        muteStatus: muteMonitor.getStatus(),
        hasPlaybackFailed: false,
        playSequence,
        stopPlayback,

        preloadSequence(sequence, volume) {
            if (!isMuted(volume)) {
                clearTimeout(stopTimeout);
                promptPlayer.preload(createRequest(sequence, volume));
            }
        },

        playSequenceAndStop(sequence, volume) {
            clearTimeout(stopTimeout);
            playSequence(sequence, volume);
            stopTimeout = setTimeout(stopPlayback, getPlaybackMs(sequence) + STOP_MARGIN_MS);
        },
    }));

    promptPlayer.addResultListener((result) => {
        store.setState({ hasPlaybackFailed: result === 'failed' });
    });
    muteMonitor.addStatusListener((muteStatus) => {
        store.setState({ muteStatus });
        if (isMuted(VOLUME_RANGE.max)) {
            stopPlayback();
        }
    });
    appLifecycle.addInterruptionListener(stopPlayback);

    return store;
}
