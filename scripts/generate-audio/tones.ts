import { synthesizeSamples } from './sox';

type Note = {
    frequencyHz: number;
    durationSec: number;
};

type Tone = {
    /** The amplitude of each harmonic, starting with the fundamental. Their sum is below 1. */
    harmonics: number[];
    /** Played one after the other. */
    notes: Note[];
};

const CHIME_HARMONICS = [0.7, 0.14];
const BUZZER_HARMONICS = [0.35, 0.25, 0.2, 0.07];
const ATTACK_SEC = 0.006;
const SUSTAIN_SEC = 0.02;

/**
 * Every fundamental is from 500 to 1500 Hz: phone speakers lose lower ones, and age-related hearing
 * loss affects higher ones. The tones also differ in rhythm or timbre, so pitch is not the only cue.
 */
export const TONES: Record<string, Tone> = {
    // One plain beep.
    tone_countdown: {
        harmonics: CHIME_HARMONICS,
        notes: [{ frequencyHz: 784, durationSec: 0.16 }],
    },
    // Two quick rising notes.
    tone_prompt: {
        harmonics: CHIME_HARMONICS,
        notes: [
            { frequencyHz: 1047, durationSec: 0.07 },
            { frequencyHz: 1397, durationSec: 0.12 },
        ],
    },
    // Two low pulses.
    tone_stay: {
        harmonics: BUZZER_HARMONICS,
        notes: [
            { frequencyHz: 523, durationSec: 0.14 },
            { frequencyHz: 523, durationSec: 0.14 },
        ],
    },
    // Two slow falling notes.
    tone_rest: {
        harmonics: CHIME_HARMONICS,
        notes: [
            { frequencyHz: 880, durationSec: 0.28 },
            { frequencyHz: 659, durationSec: 0.5 },
        ],
    },
    // A rising major arpeggio.
    tone_finish: {
        harmonics: CHIME_HARMONICS,
        notes: [
            { frequencyHz: 587, durationSec: 0.14 },
            { frequencyHz: 740, durationSec: 0.14 },
            { frequencyHz: 880, durationSec: 0.14 },
            { frequencyHz: 1175, durationSec: 0.5 },
        ],
    },
};

export function synthesizeTone({ harmonics, notes }: Tone): Float32Array {
    return Float32Array.from(notes.flatMap((note) => [...synthesizeNote(note, harmonics)]));
}

function synthesizeNote({ frequencyHz, durationSec }: Note, harmonics: number[]): Float32Array {
    const channels = harmonics.map((_, index) => `sine ${frequencyHz * (index + 1)}`);
    const channelVolumes = harmonics.map((amplitude, index) => `${index + 1}v${amplitude}`);
    const decaySec = durationSec - ATTACK_SEC - SUSTAIN_SEC;

    return synthesizeSamples([
        `channels ${channels.length}`,
        `synth ${durationSec} ${channels.join(' ')}`,
        `remix ${channelVolumes.join(',')}`,
        `fade t ${ATTACK_SEC} ${durationSec} ${decaySec}`,
    ]);
}
