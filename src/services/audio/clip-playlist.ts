import { Asset } from 'expo-asset';
import { createAudioPlaylist, type AudioSource } from 'expo-audio';

import { CLIP_ASSETS } from './clip-assets';
import type { PlaybackRequest } from '../types';

/** One native playlist, reused for successive requests. Unusable after `release`. */
export type ClipPlaylist = {
    /** Stops playback and starts loading `request`. Throws for an unknown clip id. */
    load(request: PlaybackRequest): void;
    isLoaded(): boolean;
    /** Throws on iOS when the audio session cannot be activated, as during a call. */
    play(volume: number): void;
    pause(): void;
    release(): void;
};

type ClipPlaylistCallbacks = {
    onLoad(): void;
    /** `playlist` will never play again, and must be released. */
    onError(playlist: ClipPlaylist): void;
};

/** The native `add` takes only a record, although its type also allows an asset id. */
function getClipSource(clipId: string): AudioSource {
    // expo-audio reads bundled clips in place. `Asset.loadAsync` would copy each one to Android's
    // cache, which fails on a full disk.
    const asset = Asset.fromModule(CLIP_ASSETS[clipId]);
    return { uri: asset.localUri ?? asset.uri };
}

export function createClipPlaylist({ onLoad, onError }: ClipPlaylistCallbacks): ClipPlaylist {
    const nativePlaylist = createAudioPlaylist();
    const subscription = nativePlaylist.addListener('playlistStatusUpdate', (status) => {
        // Only Android sends `error`, and AudioPlaylistStatus does not declare it.
        if ('error' in status) {
            onError(playlist);
        } else if (status.isLoaded) {
            onLoad();
        }
    });

    const playlist: ClipPlaylist = {
        load({ clipIds, rate, volume }) {
            nativePlaylist.clear();
            nativePlaylist.playbackRate = rate;
            nativePlaylist.volume = volume;
            clipIds.forEach((clipId) => nativePlaylist.add(getClipSource(clipId)));
        },
        isLoaded: () => nativePlaylist.isLoaded,
        play(volume) {
            // An interruption since `load` can have halved the volume.
            nativePlaylist.volume = volume;
            nativePlaylist.play();
        },
        pause: () => nativePlaylist.pause(),
        release() {
            subscription.remove();
            nativePlaylist.pause();
            // `destroy` only unregisters the playlist; `release` frees its native player.
            nativePlaylist.destroy();
            nativePlaylist.release();
        },
    };
    return playlist;
}
