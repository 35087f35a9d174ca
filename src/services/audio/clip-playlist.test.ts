import { audioState } from '@test/mocks/audio-state';
import { audioDevice } from '@test/mocks/expo-audio';

import { createClipPlaylist } from './clip-playlist';

jest.mock('expo-asset', () => jest.requireActual('@test/mocks/expo-asset'));
jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expo-audio'));
jest.mock('./clip-assets', () => jest.requireActual('@test/mocks/clip-assets'));

const onLoad = jest.fn();
const onError = jest.fn();
let playlist;
let nativePlaylist;

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    audioDevice.reset();
    playlist = createClipPlaylist({ onLoad, onError });
    [nativePlaylist] = audioState.playlists;
});

it('adds each clip as a record, never as an asset id', () => {
    const addSpy = jest.spyOn(nativePlaylist, 'add');

    playlist.load({ clipIds: ['en/hour_4', 'en/minute_50'], rate: 1, volume: 1 });

    expect(addSpy.mock.calls).toEqual([[{ uri: 'en/hour_4' }], [{ uri: 'en/minute_50' }]]);
});

it('pauses, destroys and releases the native playlist in that order', () => {
    playlist.release();

    expect(nativePlaylist.methodCalls).toEqual(['pause', 'destroy', 'release']);
});

it('ignores an error that arrives after release', () => {
    playlist.release();

    nativePlaylist.emitError();

    expect(onError).not.toHaveBeenCalled();
});
