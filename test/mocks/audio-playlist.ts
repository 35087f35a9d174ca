import { Platform } from 'react-native';

import clipDurations from '@/domain/speech/clip-durations.json';

import { audioState } from './audio-state';

const LOAD_DURATION_MS = 10;

/** Models AudioPlaylist.swift and AudioPlaylist.kt. Loading and playback advance on timers. */
export class MockAudioPlaylist {
    volume = 1;
    playbackRate = 1;
    isLoaded = false;
    isRegistered = true;
    isReleased = false;
    /** Set when the module pauses this playlist. A `pause` from JavaScript does not clear it. */
    shouldResume = false;
    methodCalls: string[] = [];

    private clipIds: string[] = [];
    private clipIndex = 0;
    private playWhenLoaded = false;
    private hasError = false;
    private listeners = new Set<(status: object) => void>();
    private loadTimeout?: ReturnType<typeof setTimeout>;
    private clipTimeout?: ReturnType<typeof setTimeout>;

    get playing() {
        return this.playWhenLoaded && this.isLoaded && this.clipIndex < this.clipIds.length;
    }

    addListener(eventName: string, listener: (status: object) => void) {
        if (eventName === 'playlistStatusUpdate') {
            this.listeners.add(listener);
        }
        return { remove: () => this.listeners.delete(listener) };
    }

    add(source: { uri: string }) {
        this.recordCall('add');
        if (typeof source !== 'object') {
            throw new Error(`Cannot convert ${source} to an AudioSource record`);
        }
        this.clipIds.push(source.uri);
        if (this.clipIds.length === 1 && !this.hasError) {
            this.loadTimeout = setTimeout(() => this.finishLoading(), LOAD_DURATION_MS);
        }
    }

    clear() {
        this.recordCall('clear');
        this.unload();
        this.clipIds = [];
        this.clipIndex = 0;
    }

    play() {
        this.recordCall('play');
        if (Platform.OS === 'ios') {
            if (audioState.isInCall) {
                throw new Error('Session activation failed');
            }
            audioState.isActive = true;
        }
        if (audioState.isActive) {
            this.startOutput();
        }
    }

    pause() {
        this.recordCall('pause');
        this.stopOutput();
    }

    destroy() {
        this.recordCall('destroy');
        this.isRegistered = false;
    }

    release() {
        this.recordCall('release');
        this.unload();
        this.isReleased = true;
    }

    // The methods below model the native side, and are not part of the library's API.

    startOutput() {
        if (!this.playWhenLoaded) {
            this.playWhenLoaded = true;
            this.playCurrentClip();
        }
    }

    stopOutput() {
        this.playWhenLoaded = false;
        clearTimeout(this.clipTimeout);
    }

    /** ExoPlayer stays idle after an error, because the module never prepares it again. */
    emitError() {
        this.unload();
        this.hasError = true;
        this.emitStatus({ error: { message: 'Source error', code: 2000 } });
    }

    emitStatus(fields = {}) {
        const status = { isLoaded: this.isLoaded, playing: this.playing, ...fields };
        this.listeners.forEach((listener) => listener(status));
    }

    private recordCall(methodName: string) {
        if (this.isReleased) {
            throw new Error(`Cannot call ${methodName} on a released playlist`);
        }
        this.methodCalls.push(methodName);
    }

    private unload() {
        this.stopOutput();
        clearTimeout(this.loadTimeout);
        this.isLoaded = false;
    }

    private finishLoading() {
        if (!audioState.unreadableClipIds.has(this.clipIds[0])) {
            this.isLoaded = true;
            this.playCurrentClip();
            this.emitStatus();
        } else if (Platform.OS === 'android') {
            this.emitError();
        }
    }

    private playCurrentClip() {
        if (!this.playing) {
            return;
        }
        const clipId = this.clipIds[this.clipIndex];
        audioState.playedClips.push({ clipId, rate: this.playbackRate, volume: this.volume });
        this.clipTimeout = setTimeout(() => {
            this.clipIndex += 1;
            this.playCurrentClip();
            this.emitStatus({ didJustFinish: !this.playing });
        }, clipDurations[clipId] / this.playbackRate);
    }
}
