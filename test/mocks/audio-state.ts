import type { AudioMode } from 'expo-audio';

import type { MockAudioPlaylist } from './audio-playlist';

export function createAudioState() {
    return {
        /** Every playlist created, in order, released ones included. */
        playlists: [] as MockAudioPlaylist[],
        peakLivePlaylistCount: 0,
        /** Every clip that started to sound, in order. */
        playedClips: [] as { clipId: string; rate: number; volume: number }[],
        /** The argument of each `setAudioModeAsync`. */
        audioModes: [] as Partial<AudioMode>[],
        /** The AVAudioSession's state on iOS, and the module's `audioEnabled` flag on Android. */
        isActive: true,
        isInCall: false,
        /** iOS then deactivates the session, but rejects as well. */
        isOutputBusy: false,
        unreadableClipIds: new Set<string>(),
    };
}

/** The native state behind the expo-audio mock. */
export const audioState = createAudioState();
