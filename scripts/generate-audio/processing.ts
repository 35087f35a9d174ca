import { applyEffects, SAMPLE_RATE_HZ } from './sox';

/** A phone speaker cannot reproduce lower frequencies, so they only use up headroom. */
const HIGH_PASS_HZ = 120;
/** Relative to the clip's peak. A higher threshold cuts off final consonants. */
const SILENCE_THRESHOLD_DB = -44;
const FADE_SEC = 0.005;
const TARGET_RMS_DB = -16;
const MAX_PEAK_DB = -2;
const MAX_CREST_FACTOR_DB = 12;

/** Filters, trims and levels `samples`, so that clips start at once and join at equal loudness. */
export function processSpeech(samples: Float32Array): Float32Array {
    const trimmedSamples = trimSilence(applyEffects(samples, [`highpass ${HIGH_PASS_HZ}`]));
    const fadedSamples = applyEffects(trimmedSamples, [
        `fade t ${FADE_SEC}`,
        `reverse fade t ${FADE_SEC} reverse`,
    ]);

    return normalizeLevel(limitPeaks(fadedSamples));
}

/** Scales `samples` to `TARGET_RMS_DB`, or as near to it as `MAX_PEAK_DB` allows. */
export function normalizeLevel(samples: Float32Array): Float32Array {
    const gainDb = Math.min(TARGET_RMS_DB - getRmsDb(samples), MAX_PEAK_DB - getPeakDb(samples));

    return samples.map((sample) => sample * 10 ** (gainDb / 20));
}

/** Keeps `FADE_SEC` of silence at each end, so that the fades do not soften a plosive. */
function trimSilence(samples: Float32Array): Float32Array {
    const thresholdDb = getPeakDb(samples) + SILENCE_THRESHOLD_DB;
    const isAudible = (sample: number): boolean => convertToDb(sample) >= thresholdDb;
    const fadeSampleCount = FADE_SEC * SAMPLE_RATE_HZ;
    const startIndex = Math.max(0, samples.findIndex(isAudible) - fadeSampleCount);

    return samples.slice(startIndex, samples.findLastIndex(isAudible) + fadeSampleCount);
}

/** Without a limiter, eSpeak NG's peaks hold its clips about 4 dB below `TARGET_RMS_DB`. */
function limitPeaks(samples: Float32Array): Float32Array {
    const limitDb = getRmsDb(samples) + MAX_CREST_FACTOR_DB;
    const transferFunction = `${limitDb},${limitDb},0,${limitDb}`;

    // Immediate attack, 20 ms release, no output gain, initial level -90 dB, 2 ms look-ahead.
    return applyEffects(samples, [`compand 0,0.02 ${transferFunction} 0 -90 0.002`]);
}

function getPeakDb(samples: Float32Array): number {
    return convertToDb(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

function getRmsDb(samples: Float32Array): number {
    const sumOfSquares = samples.reduce((sum, sample) => sum + sample ** 2, 0);

    return convertToDb(Math.sqrt(sumOfSquares / samples.length));
}

function convertToDb(amplitude: number): number {
    return 20 * Math.log10(Math.abs(amplitude));
}
