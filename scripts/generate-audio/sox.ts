import { execFileSync } from 'node:child_process';

export const SAMPLE_RATE_HZ = 16_000;

/** The format options that describe a `Float32Array` of mono samples from -1 to 1. */
const RAW_FORMAT = ['-t', 'f32', '-c', '1', '-r', String(SAMPLE_RATE_HZ)];

/** Reads the audio file at `inputPath`. The attenuation leaves headroom for resampling. */
export function readSamples(inputPath: string): Float32Array {
    return collectSamples([inputPath], ['gain -6']);
}

/** Runs `effects`, which include `synth`, on no input. */
export function synthesizeSamples(effects: string[]): Float32Array {
    return collectSamples(['--null'], effects);
}

/** Each of `effects` is a SoX effect with its parameters, such as `highpass 120`. */
export function applyEffects(samples: Float32Array, effects: string[]): Float32Array {
    return collectSamples([...RAW_FORMAT, '-'], effects, samples);
}

export function writeWav(samples: Float32Array, outputPath: string): void {
    runSox([...RAW_FORMAT, '-', '-e', 'signed', '-b', '16', outputPath], samples);
}

function collectSamples(source: string[], effects: string[], input?: Float32Array): Float32Array {
    const effectArguments = effects.flatMap((effect) => effect.split(' '));
    const bytes = runSox([...source, ...RAW_FORMAT, '-', ...effectArguments], input);

    return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** `-R` and `-D` (no dither) make every run produce the same bytes. */
function runSox(soxArguments: string[], input?: Float32Array): Buffer {
    return execFileSync('sox', ['-R', '-D', ...soxArguments], { input });
}
