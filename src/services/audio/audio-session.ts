import {
    setAudioModeAsync,
    setIsAudioActiveAsync,
    type AudioMode,
    type InterruptionMode,
} from 'expo-audio';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

type AudioSession = {
    /** Starts lowering other apps' audio. Does nothing while activating or active. */
    activate(): void;
    /** Restores other apps' audio. A pending activation then calls neither callback. */
    deactivate(): void;
    isActive(): boolean;
};

type AudioSessionCallbacks = {
    onActive(): void;
    onError(): void;
};

/** `setAudioModeAsync` resets every omitted field. */
const BASE_AUDIO_MODE: Omit<AudioMode, 'interruptionMode'> = {
    // iOS rejects `duckOthers` without this. The app applies silent mode itself.
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
};

export function createAudioSession({ onActive, onError }: AudioSessionCallbacks): AudioSession {
    let state: 'inactive' | 'activating' | 'active' | 'failed' = 'inactive';
    let appliedMode: InterruptionMode | null = null;
    let lastTransition: Promise<void> = Promise.resolve();

    /** Transitions run in sequence, so a slow deactivation cannot undo a later activation. */
    function enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
        lastTransition = lastTransition.catch(noop).then(runTransition);
        return lastTransition;
    }

    /** iOS starts ducking on activation and ends it on deactivation, not on a change of mode. */
    async function restartNativeSession(interruptionMode: InterruptionMode): Promise<void> {
        // iOS rejects while a player's output is still stopping, but deactivates regardless.
        await setIsAudioActiveAsync(false).catch(noop);
        // On Android, every `setAudioModeAsync` also turns the speakerphone on.
        if (interruptionMode !== appliedMode) {
            await setAudioModeAsync({ ...BASE_AUDIO_MODE, interruptionMode });
            appliedMode = interruptionMode;
        }
        await setIsAudioActiveAsync(true);
    }

    function restoreOtherAudio(): Promise<void> {
        // An idle iOS session must be active, or MuteMonitor receives no volume changes. It must
        // also mix: native code activates it after each call and each return to the foreground.
        return Platform.OS === 'ios'
            ? restartNativeSession('mixWithOthers')
            : setIsAudioActiveAsync(false);
    }

    function activate(): void {
        if (state === 'activating' || state === 'active') {
            return;
        }
        state = 'activating';
        const activation = enqueueTransition(() => restartNativeSession('duckOthers'));
        activation.then(
            () => {
                if (activation === lastTransition) {
                    state = 'active';
                    onActive();
                }
            },
            () => {
                if (activation === lastTransition) {
                    state = 'failed';
                    onError();
                }
            },
        );
    }

    function deactivate(): void {
        if (state === 'inactive') {
            return;
        }
        state = 'inactive';
        // iOS rejects during a call, when no other audio is ducked.
        enqueueTransition(restoreOtherAudio).catch(noop);
    }

    return { activate, deactivate, isActive: () => state === 'active' };
}
