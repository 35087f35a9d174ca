import random from 'lodash/random';

import { clockNumbers } from '@/domain/challenges/clock-numbers';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createDeviceServices } from '@/services/device-services';
import { createAppStores, type AppStores } from '@/stores/app-stores';

import { emitAppStateChange, resetAppState } from './mocks/app-state';
import { audioState } from './mocks/audio-state';
import { audioDevice } from './mocks/expo-audio';
import { volumeDevice } from './mocks/react-native-volume-manager';

jest.mock('@/services/audio/clip-assets', () => jest.requireActual('./mocks/clip-assets'));
jest.mock('expo-asset', () => jest.requireActual('./mocks/expo-asset'));
jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-crypto', () => jest.requireActual('./mocks/expo-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-haptics', () => jest.requireActual('./mocks/expo-haptics'));
jest.mock('expo-mail-composer', () => jest.requireActual('./mocks/expo-mail-composer'));
jest.mock('expo-print', () => jest.requireActual('./mocks/expo-print'));
jest.mock('expo-sharing', () => jest.requireActual('./mocks/expo-sharing'));
jest.mock('react-native-mmkv', () => jest.requireActual('./mocks/react-native-mmkv'));
jest.mock('react-native-volume-manager', () =>
    jest.requireActual('./mocks/react-native-volume-manager'),
);

// Times since Start: a 3 s countdown, then one minute with a prompt every 4 s.
const DURING_FIRST_PROMPT_MS = 3_100;
const DURING_FINISH_TONE_MS = 63_500;
const AFTER_FINISH_TONE_MS = 66_000;

let stores: AppStores;

async function runSession(elapsedMs: number, settings = {}) {
    stores.sessionStore.getState().startSession(clockNumbers, {
        ...DEFAULT_SETTINGS,
        intervalSec: 4,
        durationMin: 1,
        ...settings,
    });
    await jest.advanceTimersByTimeAsync(elapsedMs);
}

async function simulateCall() {
    audioDevice.startCall();
    audioDevice.enterBackground();
    emitAppStateChange('background');
    await jest.advanceTimersByTimeAsync(30_000);
    audioDevice.endCall();
    audioDevice.enterForeground();
    emitAppStateChange('active');
    await jest.advanceTimersByTimeAsync(10_000);
}

function delayEveryTimeout(maxDelayMs: number) {
    const setExactTimeout = setTimeout;
    jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, timeoutMs) =>
        setExactTimeout(callback, timeoutMs + random(maxDelayMs)),
    );
}

function getSession() {
    return stores.sessionStore.getState().session;
}

function getSpokenNumberCount() {
    return audioDevice.getPlayedClipIds().filter((clipId) => clipId.startsWith('en/num_')).length;
}

beforeEach(() => {
    jest.useFakeTimers();
    resetAppState();
    audioDevice.reset();
    volumeDevice.reset();
    stores = createAppStores(createDeviceServices());
});

afterEach(() => {
    jest.useRealTimers();
});

describe('a call', () => {
    it('during a prompt leaves the session paused and silent', async () => {
        await runSession(DURING_FIRST_PROMPT_MS);

        await simulateCall();

        expect(getSession().state).toBe('paused');
        expect(getSpokenNumberCount()).toBe(1);
    });

    it('during the countdown leaves the session paused and silent', async () => {
        await runSession(100);

        await simulateCall();

        expect(getSession().state).toBe('paused');
        expect(audioDevice.getPlayedClipIds()).toEqual(['tones/tone_countdown']);
    });

    it('leaves music at its full volume', async () => {
        await runSession(DURING_FIRST_PROMPT_MS);

        await simulateCall();

        expect(audioDevice.isOtherAudioDucked()).toBe(false);
    });

    it('does not lower the volume of the prompt that Resume repeats', async () => {
        await runSession(DURING_FIRST_PROMPT_MS, { volume: 80 });
        const { clipId } = audioState.playedClips.at(-1);
        await simulateCall();

        stores.sessionStore.getState().resumeSession();
        await jest.advanceTimersByTimeAsync(DURING_FIRST_PROMPT_MS);

        expect(audioState.playedClips.slice(-2)).toEqual([
            { clipId: 'tones/tone_countdown', rate: 1, volume: 0.8 },
            { clipId, rate: 1, volume: 0.8 },
        ]);
    });
});

describe('muting the device', () => {
    it('cuts off the current prompt', async () => {
        await runSession(DURING_FIRST_PROMPT_MS);

        volumeDevice.setMediaVolume(0);

        expect(audioDevice.getPlayingPlaylists()).toHaveLength(0);
    });

    describe.each([
        {
            cause: 'a media volume of 0',
            muteDevice: () => volumeDevice.setMediaVolume(0),
            unmuteDevice: () => volumeDevice.setMediaVolume(0.5),
        },
        {
            cause: 'silent mode',
            muteDevice: () => volumeDevice.setRingerMode('silent'),
            unmuteDevice: () => volumeDevice.setRingerMode('normal'),
        },
    ])('with $cause', ({ muteDevice, unmuteDevice }) => {
        it('stops sound while the session continues', async () => {
            await runSession(DURING_FIRST_PROMPT_MS);

            muteDevice();
            await jest.advanceTimersByTimeAsync(8_000);

            expect(getSpokenNumberCount()).toBe(1);
            expect(getSession()).toMatchObject({ state: 'running', promptCount: 2 });
        });

        it('restarts sound at the first prompt after unmuting', async () => {
            await runSession(DURING_FIRST_PROMPT_MS);
            muteDevice();
            await jest.advanceTimersByTimeAsync(8_000);

            unmuteDevice();
            await jest.advanceTimersByTimeAsync(4_000);

            expect(getSpokenNumberCount()).toBe(2);
        });
    });
});

describe('a finished session', () => {
    it('keeps music ducked during the finish tone', async () => {
        await runSession(DURING_FINISH_TONE_MS);

        expect(audioDevice.getPlayedClipIds().at(-1)).toBe('tones/tone_finish');
        expect(audioDevice.isOtherAudioDucked()).toBe(true);
    });

    it('restores music after the finish tone', async () => {
        await runSession(AFTER_FINISH_TONE_MS);

        expect(audioDevice.isOtherAudioDucked()).toBe(false);
    });

    it('releases every playlist after the finish tone', async () => {
        await runSession(AFTER_FINISH_TONE_MS);

        expect(audioDevice.getLivePlaylists()).toHaveLength(0);
    });

    it('lets a later Preview sound', async () => {
        await runSession(AFTER_FINISH_TONE_MS);

        stores.soundStore.getState().playSequenceAndStop({ clipIds: ['de/num_7'], rate: 1 }, 60);
        await jest.advanceTimersByTimeAsync(1_000);

        expect(audioState.playedClips.at(-1)).toEqual({ clipId: 'de/num_7', rate: 1, volume: 0.6 });
    });
});

describe('an hour at 1.0 s with every timer up to 40 ms late', () => {
    async function runHour() {
        delayEveryTimeout(40);
        await runSession(3_610_000, { intervalSec: 1, durationMin: 60, level: 2 });
    }

    it('counts 3,600 prompts and 3,600 seconds', async () => {
        await runHour();

        expect(getSession()).toMatchObject({
            state: 'finished',
            promptCount: 3_600,
            activeMs: 3_600_000,
        });
    });

    it('plays all 3,600 prompts', async () => {
        await runHour();

        expect(getSpokenNumberCount()).toBe(3_600);
    });

    it('has at most four audio players alive', async () => {
        await runHour();

        expect(audioState.peakLivePlaylistCount).toBeLessThanOrEqual(4);
    });
});
