import { execFileSync } from 'node:child_process';

export const SAMPLE_RATE_HZ = 16_000;

/** The SoX format options that describe a `Float32Array` of samples from -1 to 1. */
const RAW_FORMAT = ['-t', 'f32', '-c', '1', '-r', String(SAMPLE_RATE_HZ)];
/** Relative to the clip's peak. A higher threshold cuts off final consonants. */
const SILENCE_THRESHOLD_DB = -44;
const FADE_MS = 5;
const TARGET_RMS_DB = -16;
const MAX_PEAK_DB = -2;

/** Reads the audio file at `inputPath`, without the bass that a phone speaker cannot reproduce. */
export function readSpeech(inputPath: string): Float32Array {
    // The attenuation leaves headroom for the filter and the resampler.
    const effects = ['gain', '-6', 'highpass', '120'];
    const bytes = execFileSync('sox', ['-R', inputPath, ...RAW_FORMAT, '-', ...effects]);

    return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Writes 16-bit PCM with no dither (`-D`), so that equal `samples` give equal files. */
export function writeWav(samples: Float32Array, outputPath: string): void {
    const options = ['-R', '-D', ...RAW_FORMAT, '-', '-e', 'signed', '-b', '16', outputPath];
    execFileSync('sox', options, { input: samples });
}

/** Trims, fades and levels `samples`, so that clips start at once and join at equal loudness. */
export function processSamples(samples: Float32Array): Float32Array {
    return normaliseLevel(fadeEnds(trimSilence(samples)));
}

export function getSampleCount(durationMs: number): number {
    return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Keeps `FADE_MS` at each end, so that the fades do not soften a plosive. */
function trimSilence(samples: Float32Array): Float32Array {
    const threshold = getPeak(samples) * convertDbToRatio(SILENCE_THRESHOLD_DB);
    const isAudible = (sample: number): boolean => Math.abs(sample) >= threshold;
    const startIndex = Math.max(0, samples.findIndex(isAudible) - getSampleCount(FADE_MS));
    const endIndex = samples.findLastIndex(isAudible) + getSampleCount(FADE_MS);

    return samples.slice(startIndex, endIndex);
}

function fadeEnds(samples: Float32Array): Float32Array {
    return samples.map((sample, index) => {
        const distanceToEnd = Math.min(index, samples.length - 1 - index);

        return sample * Math.min(1, distanceToEnd / getSampleCount(FADE_MS));
    });
}

function normaliseLevel(samples: Float32Array): Float32Array {
    const gain = Math.min(
        convertDbToRatio(TARGET_RMS_DB) / getRms(samples),
        convertDbToRatio(MAX_PEAK_DB) / getPeak(samples),
    );

    return samples.map((sample) => sample * gain);
}

function getPeak(samples: Float32Array): number {
    return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getRms(samples: Float32Array): number {
    return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function convertDbToRatio(decibels: number): number {
    return 10 ** (decibels / 20);
}
