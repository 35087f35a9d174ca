import { Platform } from 'react-native';

import { MockAudioPlaylist } from '@test/mocks/audio-playlist';
import { audioState } from '@test/mocks/audio-state';
import { audioDevice } from '@test/mocks/expo-audio';

import { createPromptPlayer } from './prompt-player';

jest.mock('expo-asset', () => jest.requireActual('@test/mocks/expo-asset'));
jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expo-audio'));
jest.mock('./clip-assets', () => jest.requireActual('@test/mocks/clip-assets'));

const SEVEN = { clipIds: ['en/num_7'], rate: 1, volume: 1 };
const UNKNOWN_CLIP = { clipIds: ['en/num_13'], rate: 1, volume: 1 };

let player;
let results;
let unsubscribe;

/** Advances past activation and loading, but not past the end of a spoken clip. */
async function startPlayback(request) {
    player.play(request);
    await jest.advanceTimersByTimeAsync(100);
}

beforeEach(() => {
    jest.useFakeTimers();
    audioDevice.reset();
    player = createPromptPlayer();
    results = [];
    unsubscribe = player.addResultListener((result) => results.push(result));
});

it('reports one start for a request of several clips', async () => {
    player.play({ clipIds: ['en/hour_4', 'en/minute_50'], rate: 1, volume: 1 });
    await jest.runAllTimersAsync();

    expect(results).toEqual(['started']);
});

it('reports nothing after unsubscribing', async () => {
    unsubscribe();

    await startPlayback(SEVEN);

    expect(results).toEqual([]);
});

it('reports a failure when the native play throws', async () => {
    jest.spyOn(MockAudioPlaylist.prototype, 'play').mockImplementationOnce(() => {
        throw new Error('Session activation failed');
    });

    await startPlayback(SEVEN);

    expect(results).toEqual(['failed']);
});

it('reports one failure when an unknown clip is preloaded and played', async () => {
    player.preload(UNKNOWN_CLIP);
    await jest.runAllTimersAsync();

    await startPlayback(UNKNOWN_CLIP);

    expect(results).toEqual(['failed']);
});

it('reports one failure for an unreadable clip', async () => {
    audioState.unreadableClipIds.add('en/num_7');

    player.play(SEVEN);
    await jest.advanceTimersByTimeAsync(999);

    expect(results).toEqual(['failed']);
});

it('reports a playlist error during playback', async () => {
    await startPlayback(SEVEN);

    audioState.playlists[0].emitError();

    expect(results).toEqual(['started', 'failed']);
});

it('plays the next request after a playlist error', async () => {
    await startPlayback(SEVEN);
    audioState.playlists[0].emitError();

    await startPlayback(SEVEN);

    expect(audioDevice.getPlayedClipIds()).toEqual(['en/num_7', 'en/num_7']);
});

it('reloads a request whose preload had an error, and reports no failure', async () => {
    player.preload(SEVEN);
    await jest.runAllTimersAsync();
    audioState.playlists[0].emitError();

    await startPlayback(SEVEN);

    expect(results).toEqual(['started']);
});

if (Platform.OS === 'ios') {
    it('reports a failure when a call prevents activation', async () => {
        audioDevice.startCall();

        await startPlayback(SEVEN);

        expect(results).toEqual(['failed']);
    });

    it('fails only the request that is played during a call', async () => {
        await startPlayback(SEVEN);

        audioDevice.startCall();
        await startPlayback(SEVEN);
        audioDevice.endCall();
        await startPlayback(SEVEN);

        expect(results).toEqual(['started', 'failed', 'started']);
    });
}
