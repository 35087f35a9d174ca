// Models AudioModule.swift and AudioModule.kt. Needs fake timers, and the expo-asset and
// clip-assets mocks.
import type { AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

import { MockAudioPlaylist } from './audio-playlist';
import { audioState, createAudioState } from './audio-state';

const NATIVE_CALL_DURATION_MS = 10;

function waitForNativeCall() {
    return new Promise((resolve) => setTimeout(resolve, NATIVE_CALL_DURATION_MS));
}

function getLivePlaylists() {
    return audioState.playlists.filter((playlist) => !playlist.isReleased);
}

function getPlayingPlaylists() {
    return audioState.playlists.filter((playlist) => playlist.playing);
}

function suspendPlaylists() {
    for (const playlist of getPlayingPlaylists()) {
        playlist.shouldResume = true;
        playlist.stopOutput();
    }
}

function resumePlaylists() {
    for (const playlist of audioState.playlists) {
        if (playlist.isRegistered && playlist.shouldResume) {
            playlist.shouldResume = false;
            playlist.startOutput();
        }
    }
}

export function createAudioPlaylist() {
    const playlist = new MockAudioPlaylist();
    audioState.playlists.push(playlist);
    audioState.peakLivePlaylistCount = Math.max(
        audioState.peakLivePlaylistCount,
        getLivePlaylists().length,
    );
    return playlist;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
    await waitForNativeCall();
    if (
        Platform.OS === 'ios' &&
        !mode.playsInSilentMode &&
        mode.interruptionMode === 'duckOthers'
    ) {
        throw new Error('duckOthers requires playsInSilentMode');
    }
    audioState.audioModes.push(mode);
}

export async function setIsAudioActiveAsync(isActive: boolean) {
    await waitForNativeCall();
    if (Platform.OS === 'android') {
        audioState.isActive = isActive;
        if (!isActive) {
            getPlayingPlaylists().forEach((playlist) => playlist.stopOutput());
        }
    } else if (isActive) {
        if (audioState.isInCall) {
            throw new Error('Session activation failed');
        }
        audioState.isActive = true;
    } else {
        suspendPlaylists();
        audioState.isActive = false;
        if (audioState.isOutputBusy) {
            throw new Error('Session deactivation failed');
        }
    }
}

/** Queries and system events for tests. Not part of the library's API. */
export const audioDevice = {
    reset() {
        Object.assign(audioState, createAudioState());
    },
    getLivePlaylists,
    getPlayingPlaylists,
    getPlayedClipIds: () => audioState.playedClips.map((clip) => clip.clipId),
    /** iOS ducks while the session is active. Android holds audio focus only during playback. */
    isOtherAudioDucked() {
        const hasFocus = Platform.OS === 'ios' || getPlayingPlaylists().length > 0;
        const interruptionMode = audioState.audioModes.at(-1)?.interruptionMode;
        return audioState.isActive && hasFocus && interruptionMode === 'duckOthers';
    },
    /** In `duckOthers` mode an interruption halves volumes, and may never restore them. */
    halveVolumes() {
        getLivePlaylists().forEach((playlist) => (playlist.volume /= 2));
    },
    startCall() {
        audioState.isInCall = true;
        if (Platform.OS === 'ios') {
            audioState.isActive = false;
            getPlayingPlaylists().forEach((playlist) => (playlist.volume /= 2));
        } else {
            suspendPlaylists();
        }
    },
    endCall() {
        audioState.isInCall = false;
        if (Platform.OS === 'ios') {
            audioState.isActive = true;
        } else {
            resumePlaylists();
        }
    },
    enterBackground: suspendPlaylists,
    enterForeground: resumePlaylists,
};
