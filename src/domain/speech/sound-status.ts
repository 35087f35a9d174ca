/** Why prompts are not heard. The app plays nothing under the first three. */
export type SoundOffCause = 'challengeVolume' | 'mediaVolume' | 'silentMode' | 'playbackFailure';

type MuteConditions = {
    /** The challenge's volume, from 0 to 100. */
    volume: number;
    isMediaVolumeZero: boolean;
    isSilentMode: boolean;
    playsInSilentMode: boolean;
};

/** A volume of 0 comes before silent mode, because "Play sound anyway" cannot overcome it. */
export function getMuteCause(conditions: MuteConditions): SoundOffCause | null {
    if (conditions.volume === 0) {
        return 'challengeVolume';
    }
    if (conditions.isMediaVolumeZero) {
        return 'mediaVolume';
    }
    if (conditions.isSilentMode && !conditions.playsInSilentMode) {
        return 'silentMode';
    }
    return null;
}
