import { audioState } from '@test/mocks/audio-state';
import { audioDevice } from '@test/mocks/expo-audio';

import { createPromptPlayer } from './prompt-player';

jest.mock('expo-asset', () => jest.requireActual('@test/mocks/expo-asset'));
jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expo-audio'));
jest.mock('./clip-assets', () => jest.requireActual('@test/mocks/clip-assets'));

const BEEP = { clipIds: ['tones/tone_countdown'], rate: 1, volume: 1 };
const THREE = { clipIds: ['en/num_3'], rate: 1, volume: 1 };
const SEVEN = { clipIds: ['en/num_7'], rate: 1, volume: 1 };

let player;

/** Advances past activation and loading, but not past the end of a spoken clip. */
function waitForLoading() {
    return jest.advanceTimersByTimeAsync(100);
}

async function playToEnd(request) {
    player.play(request);
    await jest.runAllTimersAsync();
}

beforeEach(() => {
    jest.useFakeTimers();
    audioDevice.reset();
    player = createPromptPlayer();
});

describe('play', () => {
    it('plays the clips in order with the rate and volume', async () => {
        await playToEnd({
            clipIds: ['de/num_9', 'de/op_plus', 'de/num_6'],
            rate: 1.5,
            volume: 0.4,
        });

        expect(audioState.playedClips).toEqual([
            { clipId: 'de/num_9', rate: 1.5, volume: 0.4 },
            { clipId: 'de/op_plus', rate: 1.5, volume: 0.4 },
            { clipId: 'de/num_6', rate: 1.5, volume: 0.4 },
        ]);
    });

    it('silences the previous request', async () => {
        player.play(THREE);
        player.preload(SEVEN);
        await waitForLoading();

        player.play(SEVEN);

        expect(audioDevice.getPlayingPlaylists()).toHaveLength(1);
    });

    it('cancels an earlier request that is still loading', async () => {
        player.play(THREE);

        await playToEnd(SEVEN);

        expect(audioDevice.getPlayedClipIds()).toEqual(['en/num_7']);
    });

    it('ducks other audio', async () => {
        player.play(SEVEN);
        await waitForLoading();

        expect(audioDevice.isOtherAudioDucked()).toBe(true);
    });

    it('restores a volume that an interruption halved', async () => {
        player.preload(SEVEN);
        await waitForLoading();
        audioDevice.halveVolumes();

        player.play(SEVEN);

        expect(audioState.playedClips).toEqual([{ clipId: 'en/num_7', rate: 1, volume: 1 }]);
    });

    it('creates two playlists for 100 requests', async () => {
        for (let index = 0; index < 50; index += 1) {
            player.preload(SEVEN);
            await playToEnd(BEEP);
            await playToEnd(SEVEN);
        }

        expect(audioState.playedClips).toHaveLength(100);
        expect(audioState.playlists).toHaveLength(2);
    });
});

describe('preload', () => {
    it('plays nothing', async () => {
        player.preload(SEVEN);
        await waitForLoading();

        expect(audioDevice.getPlayedClipIds()).toEqual([]);
    });

    it('defers its loading to a later task', () => {
        player.preload(SEVEN);

        expect(audioState.playlists).toEqual([]);
    });

    it('lets a request that is equal by value start synchronously', async () => {
        player.preload({ clipIds: ['en/num_7'], rate: 1, volume: 1 });
        await waitForLoading();

        player.play({ clipIds: ['en/num_7'], rate: 1, volume: 1 });

        expect(audioDevice.getPlayedClipIds()).toEqual(['en/num_7']);
    });

    it('is not used for the same clips at another rate', async () => {
        player.preload(SEVEN);
        await waitForLoading();

        await playToEnd({ ...SEVEN, rate: 2 });

        expect(audioState.playedClips).toEqual([{ clipId: 'en/num_7', rate: 2, volume: 1 }]);
    });

    it('stays loaded when a beep follows it in the same tick', async () => {
        player.preload(SEVEN);
        player.play(BEEP);
        await waitForLoading();

        player.play(SEVEN);

        expect(audioDevice.getPlayedClipIds()).toEqual(['tones/tone_countdown', 'en/num_7']);
    });

    it('does not cancel a beep that precedes it in the same tick', async () => {
        player.play(BEEP);
        player.preload(SEVEN);
        await waitForLoading();

        player.play(SEVEN);

        expect(audioDevice.getPlayedClipIds()).toEqual(['tones/tone_countdown', 'en/num_7']);
    });

    it('lets its request play twice', async () => {
        player.preload(SEVEN);
        await waitForLoading();

        await playToEnd(SEVEN);
        await playToEnd(SEVEN);

        expect(audioDevice.getPlayedClipIds()).toEqual(['en/num_7', 'en/num_7']);
    });
});

describe('stop', () => {
    it('releases every playlist', async () => {
        player.play(THREE);
        player.preload(SEVEN);
        await waitForLoading();

        player.stop();

        expect(audioDevice.getLivePlaylists()).toHaveLength(0);
    });

    it('restores other audio', async () => {
        player.play(SEVEN);
        await waitForLoading();

        player.stop();
        await waitForLoading();

        expect(audioDevice.isOtherAudioDucked()).toBe(false);
    });

    it('cancels a request that is still loading', async () => {
        player.play(SEVEN);

        player.stop();
        await jest.runAllTimersAsync();

        expect(audioDevice.getPlayedClipIds()).toEqual([]);
    });

    it('cancels a deferred preload', async () => {
        player.preload(SEVEN);

        player.stop();
        await jest.runAllTimersAsync();

        expect(audioDevice.getLivePlaylists()).toHaveLength(0);
    });

    it('can be called twice', async () => {
        await playToEnd(SEVEN);
        player.stop();

        expect(() => player.stop()).not.toThrow();
    });

    it('prevents an interrupted playlist from resuming by itself', async () => {
        player.play(SEVEN);
        await waitForLoading();
        audioDevice.enterBackground();

        player.stop();
        audioDevice.enterForeground();

        expect(audioDevice.getPlayingPlaylists()).toHaveLength(0);
    });

    it.each([0, 15, 1_000])('lets a request play in full %i ms later', async (delayMs) => {
        await playToEnd(THREE);

        player.stop();
        await jest.advanceTimersByTimeAsync(delayMs);
        await playToEnd({ clipIds: ['en/hour_4', 'en/minute_50'], rate: 1, volume: 1 });

        expect(audioDevice.getPlayedClipIds()).toEqual(['en/num_3', 'en/hour_4', 'en/minute_50']);
    });
});
