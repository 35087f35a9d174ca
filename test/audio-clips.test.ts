import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import mean from 'lodash/mean';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/settings';
import CLIP_DURATIONS from '@/domain/speech/clip-durations.json';

const AUDIO_DIRECTORY = path.join(__dirname, '../assets/audio');
const WAV_HEADER_BYTES = 44;
const FULL_SCALE = 32_768;
const SILENCE_THRESHOLD_DB = -50;

function getClipPath(clipId) {
    return path.join(AUDIO_DIRECTORY, `${clipId}.wav`);
}

function convertToDb(amplitude) {
    return 20 * Math.log10(Math.abs(amplitude) / FULL_SCALE);
}

function measureClip(id) {
    const bytes = readFileSync(getClipPath(id));
    const sampleRateHz = bytes.readUInt32LE(24);
    const samples = new Int16Array(new Uint8Array(bytes).buffer, WAV_HEADER_BYTES);
    const squares = Array.from(samples, (sample) => sample ** 2);
    const onsetIndex = samples.findIndex((sample) => convertToDb(sample) > SILENCE_THRESHOLD_DB);

    return {
        id,
        byteCount: bytes.length,
        isPcm: bytes.readUInt16LE(20) === 1,
        channelCount: bytes.readUInt16LE(22),
        sampleRateHz,
        bitDepth: bytes.readUInt16LE(34),
        durationMs: (samples.length * 1000) / sampleRateHz,
        leadingSilenceMs: (onsetIndex * 1000) / sampleRateHz,
        peakDb: convertToDb(Math.sqrt(max(squares))),
        rmsDb: convertToDb(Math.sqrt(mean(squares))),
    };
}

const clipIds = readdirSync(AUDIO_DIRECTORY, { recursive: true })
    .map((relativePath) => path.parse(relativePath))
    .filter(({ ext }) => ext === '.wav')
    .map(({ dir, name }) => `${dir}/${name}`);
const clips = clipIds.map(measureClip);

function findFailingClipIds(isValid) {
    return clips.filter((clip) => !isValid(clip)).map((clip) => clip.id);
}

describe('every audio clip', () => {
    it.each([
        ['is 16-bit PCM', (clip) => clip.isPcm && clip.bitDepth === 16],
        ['is mono', (clip) => clip.channelCount === 1],
        ['is sampled at 16 kHz', (clip) => clip.sampleRateHz === 16_000],
        ['has an RMS level of at least -19 dBFS', (clip) => clip.rmsDb >= -19],
        ['lasts at least 150 ms', (clip) => clip.durationMs >= 150],
        ['peaks below -1.9 dBFS', (clip) => clip.peakDb < -1.9],
        ['has at most 20 ms of leading silence', (clip) => clip.leadingSilenceMs <= 20],
        [
            'has the duration that the manifest states',
            (clip) => Math.round(clip.durationMs) === CLIP_DURATIONS[clip.id],
        ],
    ])('%s', (_, isValid) => {
        expect(findFailingClipIds(isValid)).toEqual([]);
    });
});

describe('the set of audio clips', () => {
    it('has every shared key in every language', () => {
        const keys = [
            ...range(1, 13).flatMap((value) => [`num_${value}`, `hour_${value}`, `month_${value}`]),
            ...range(0, 60, 5).map((minute) => `minute_${minute}`),
            ...[5, 10, 15, 20, 30].map((minutes) => `duration_${minutes}`),
            'op_plus',
            'word_then',
        ];
        const expectedIds = LANGUAGES.flatMap((language) =>
            keys.map((key) => `${language}/${key}`),
        );

        expect(difference(expectedIds, clipIds)).toEqual([]);
    });

    it('has the same ids as the manifest', () => {
        expect(xor(clipIds, Object.keys(CLIP_DURATIONS))).toEqual([]);
    });

    it('has each file under its own id in CLIP_ASSETS', () => {
        // Node cannot load a WAV file as a module, so each file resolves to its clip id.
        clipIds.forEach((clipId) => jest.doMock(getClipPath(clipId), () => clipId));

        const { CLIP_ASSETS } = jest.requireActual('@/services/audio/clip-assets');

        expect(CLIP_ASSETS).toEqual(Object.fromEntries(clipIds.map((clipId) => [clipId, clipId])));
    });

    it('has no two paths with the same Android resource name', () => {
        const idsByResourceName = groupBy(clipIds, (clipId) =>
            clipId.toLowerCase().replaceAll('/', '_').replace(/\W/g, ''),
        );

        expect(Object.values(idsByResourceName).filter((ids) => ids.length > 1)).toEqual([]);
    });

    it('is at most 10 MB', () => {
        expect(sumBy(clips, 'byteCount')).toBeLessThanOrEqual(10_000_000);
    });
});

describe('tones', () => {
    it.each([
        ['tone_countdown', 200],
        ['tone_prompt', 200],
        ['tone_stay', 300],
        ['tone_rest', 999],
        ['tone_finish', 999],
    ])('%s lasts at most %i ms', (key, maxDurationMs) => {
        expect(CLIP_DURATIONS[`tones/${key}`]).toBeLessThanOrEqual(maxDurationMs);
    });
});
