import { Platform } from 'react-native';

import { audioState } from '@test/mocks/audio-state';
import { audioDevice } from '@test/mocks/expo-audio';

import { createAudioSession } from './audio-session';

jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expo-audio'));

const onActive = jest.fn();
const onError = jest.fn();
let session;

async function activateSession() {
    session.activate();
    await jest.runAllTimersAsync();
}

async function deactivateSession() {
    session.deactivate();
    await jest.runAllTimersAsync();
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    audioDevice.reset();
    session = createAudioSession({ onActive, onError });
});

it('passes the whole audio mode on activation', async () => {
    await activateSession();

    expect(audioState.audioModes).toEqual([
        {
            playsInSilentMode: true,
            interruptionMode: 'duckOthers',
            shouldPlayInBackground: false,
            shouldRouteThroughEarpiece: false,
            allowsRecording: false,
            allowsBackgroundRecording: false,
        },
    ]);
});

it('activates once for repeated calls', async () => {
    session.activate();
    await activateSession();
    await activateSession();

    expect(onActive).toHaveBeenCalledTimes(1);
});

it('stays inactive when deactivated during activation', async () => {
    session.activate();

    await deactivateSession();

    expect(session.isActive()).toBe(false);
    expect(onActive).not.toHaveBeenCalled();
});

it('ends active and ducking when activated during deactivation', async () => {
    await activateSession();

    session.deactivate();
    await activateSession();

    expect(audioState.isActive).toBe(true);
    expect(audioState.audioModes.at(-1).interruptionMode).toBe('duckOthers');
});

it('leaves the native session unchanged when deactivated before any activation', async () => {
    await deactivateSession();

    expect(audioState).toMatchObject({ isActive: true, audioModes: [] });
});

if (Platform.OS === 'android') {
    it('disables native audio on deactivation', async () => {
        await activateSession();

        await deactivateSession();

        expect(audioState.isActive).toBe(false);
    });

    it('sets the audio mode only once', async () => {
        await activateSession();
        await deactivateSession();
        await activateSession();

        expect(audioState.audioModes).toHaveLength(1);
    });
} else {
    it('leaves the native session active and mixing on deactivation', async () => {
        await activateSession();

        await deactivateSession();

        expect(audioState.isActive).toBe(true);
        expect(audioState.audioModes.at(-1).interruptionMode).toBe('mixWithOthers');
    });

    it('does not duck other audio when a call ends after deactivation', async () => {
        await activateSession();
        audioDevice.startCall();
        await deactivateSession();

        audioDevice.endCall();

        expect(audioDevice.isOtherAudioDucked()).toBe(false);
    });

    it('switches to mixing although the native deactivation rejects', async () => {
        await activateSession();
        audioState.isOutputBusy = true;

        await deactivateSession();

        expect(audioState.audioModes.at(-1).interruptionMode).toBe('mixWithOthers');
    });

    it('reports an activation that a call prevents', async () => {
        audioDevice.startCall();

        await activateSession();

        expect(onError).toHaveBeenCalledTimes(1);
    });

    it('activates again after a failed activation', async () => {
        audioDevice.startCall();
        await activateSession();
        audioDevice.endCall();

        await activateSession();

        expect(session.isActive()).toBe(true);
    });
}
