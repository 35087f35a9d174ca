import { useStore } from 'zustand';

import { getMuteCause, type SoundOffCause } from '@/domain/speech/sound-status';

import { useAppStores } from './use-app-stores';

type SoundNotice = { cause: SoundOffCause | null; onPlayAnyway(): void };

/** The live props of a `SoundBanner` for a challenge that plays at `volume`. */
export function useSoundNotice(volume: number): SoundNotice {
    const { soundStore, preferencesStore } = useAppStores();
    const muteStatus = useStore(soundStore, (state) => state.muteStatus);
    const hasPlaybackFailed = useStore(soundStore, (state) => state.hasPlaybackFailed);
    const { preferences, updatePreferences } = useStore(preferencesStore);
    const muteCause = getMuteCause({ ...muteStatus, ...preferences, volume });

    return {
        cause: muteCause ?? (hasPlaybackFailed ? 'playbackFailure' : null),
        onPlayAnyway: () => updatePreferences({ playsInSilentMode: true }),
    };
}
