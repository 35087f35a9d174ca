import isEqual from 'lodash/isEqual';

import { createAudioSession } from './audio-session';
import { createClipPlaylist, type ClipPlaylist } from './clip-playlist';
import { createEmitter } from '../emitter';
import type { PlaybackRequest, PlaybackResult, PromptPlayer } from '../types';

/** Shorter than the shortest interval, after which the next prompt replaces the request. */
const START_TIMEOUT_MS = 900;

/**
 * Alternates two playlists: the current one plays while the standby one loads the next prompt.
 * Android goes silent once a few dozen native players are alive.
 */
export function createPromptPlayer(): PromptPlayer {
    const resultEmitter = createEmitter<PlaybackResult>();
    const audioSession = createAudioSession({
        onActive: startPendingRequest,
        onError: handleActivationError,
    });
    let currentPlaylist: ClipPlaylist | null = null;
    let standbyPlaylist: ClipPlaylist | null = null;
    /** The request in `currentPlaylist`, while it waits for its clips or the audio session. */
    let pendingRequest: PlaybackRequest | null = null;
    /** The unplayed request in `standbyPlaylist`. */
    let preloadedRequest: PlaybackRequest | null = null;
    let preloadTimeout: ReturnType<typeof setTimeout> | undefined;
    let startTimeout: ReturnType<typeof setTimeout> | undefined;

    function createPlaylist(): ClipPlaylist {
        return createClipPlaylist({ onLoad: startPendingRequest, onError: handlePlaylistError });
    }

    function clearPendingRequest(): void {
        pendingRequest = null;
        clearTimeout(startTimeout);
    }

    function releaseCurrentPlaylist(): void {
        currentPlaylist?.release();
        currentPlaylist = null;
        clearPendingRequest();
    }

    function releaseStandbyPlaylist(): void {
        standbyPlaylist?.release();
        standbyPlaylist = null;
        preloadedRequest = null;
    }

    function failPlayback(): void {
        releaseCurrentPlaylist();
        resultEmitter.emit('failed');
    }

    function handleActivationError(): void {
        if (pendingRequest !== null) {
            failPlayback();
        }
    }

    function handlePlaylistError(playlist: ClipPlaylist): void {
        if (playlist === currentPlaylist) {
            failPlayback();
        } else {
            releaseStandbyPlaylist();
        }
    }

    function startPendingRequest(): void {
        // A native `play` also returns normally when audio is inactive or a clip is unreadable.
        if (pendingRequest === null || !audioSession.isActive() || !currentPlaylist?.isLoaded()) {
            return;
        }
        const { volume } = pendingRequest;
        clearPendingRequest();
        try {
            currentPlaylist.play(volume);
        } catch {
            failPlayback();
            return;
        }
        resultEmitter.emit('started');
    }

    function loadStandbyPlaylist(request: PlaybackRequest): void {
        try {
            standbyPlaylist ??= createPlaylist();
            standbyPlaylist.load(request);
            preloadedRequest = request;
        } catch {
            // `play` loads `request` again, and reports the failure if it recurs.
            releaseStandbyPlaylist();
        }
    }

    function loadCurrentPlaylist(request: PlaybackRequest): void {
        if (isEqual(request, preloadedRequest)) {
            currentPlaylist?.pause();
            [currentPlaylist, standbyPlaylist] = [standbyPlaylist, currentPlaylist];
            preloadedRequest = null;
        } else {
            currentPlaylist ??= createPlaylist();
            currentPlaylist.load(request);
        }
    }

    function preload(request: PlaybackRequest): void {
        audioSession.activate();
        clearTimeout(preloadTimeout);
        // Each Android playlist call blocks on the UI thread, so loading waits for the render.
        preloadTimeout = setTimeout(() => loadStandbyPlaylist(request), 0);
    }

    function play(request: PlaybackRequest): void {
        audioSession.activate();
        try {
            loadCurrentPlaylist(request);
        } catch {
            failPlayback();
            return;
        }
        clearPendingRequest();
        pendingRequest = request;
        // iOS reports no error for a clip that never loads. A late start still plays.
        startTimeout = setTimeout(() => resultEmitter.emit('failed'), START_TIMEOUT_MS);
        startPendingRequest();
    }

    function stop(): void {
        clearTimeout(preloadTimeout);
        // Pausing is not enough: both platforms resume an interrupted playlist by themselves.
        releaseCurrentPlaylist();
        releaseStandbyPlaylist();
        audioSession.deactivate();
    }

    return { preload, play, stop, addResultListener: resultEmitter.addListener };
}
