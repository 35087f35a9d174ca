import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { getSampleCount, SAMPLE_RATE_HZ } from './processing';

type Note = {
    frequencyHz: number;
    startMs: number;
    durationMs: number;
};

type Tone = {
    /** The amplitude of each harmonic, starting with the fundamental. */
    harmonics: number[];
    notes: Note[];
};

const CHIME_HARMONICS = [1, 0.2];
const BUZZER_HARMONICS = [1, 0.7, 0.6, 0.2];
const ATTACK_MS = 6;

/**
 * Every fundamental is from 500 to 1500 Hz: phone speakers lose lower ones, and age-related hearing
 * loss affects higher ones. The tones also differ in rhythm or timbre, so pitch is not the only cue.
 */
export const TONES: Record<string, Tone> = {
    // One plain beep.
    tone_countdown: {
        harmonics: CHIME_HARMONICS,
        notes: [{ frequencyHz: 784, startMs: 0, durationMs: 160 }],
    },
    // Two quick rising notes, so that it is never mistaken for the countdown.
    tone_prompt: {
        harmonics: CHIME_HARMONICS,
        notes: [
            { frequencyHz: 1047, startMs: 0, durationMs: 80 },
            { frequencyHz: 1397, startMs: 70, durationMs: 120 },
        ],
    },
    // Two low pulses.
    tone_stay: {
        harmonics: BUZZER_HARMONICS,
        notes: [
            { frequencyHz: 523, startMs: 0, durationMs: 120 },
            { frequencyHz: 523, startMs: 150, durationMs: 130 },
        ],
    },
    // Two slow falling notes.
    tone_rest: {
        harmonics: CHIME_HARMONICS,
        notes: [
            { frequencyHz: 880, startMs: 0, durationMs: 380 },
            { frequencyHz: 659, startMs: 280, durationMs: 500 },
        ],
    },
    // A rising major arpeggio.
    tone_finish: {
        harmonics: CHIME_HARMONICS,
        notes: [
            { frequencyHz: 587, startMs: 0, durationMs: 240 },
            { frequencyHz: 740, startMs: 140, durationMs: 240 },
            { frequencyHz: 880, startMs: 280, durationMs: 240 },
            { frequencyHz: 1175, startMs: 420, durationMs: 500 },
        ],
    },
};

export function synthesiseTone({ harmonics, notes }: Tone): Float32Array {
    const durationMs = Math.max(...notes.map((note) => note.startMs + note.durationMs));

    return Float32Array.from({ length: getSampleCount(durationMs) }, (_, index) => {
        const timeMs = (index * 1000) / SAMPLE_RATE_HZ;

        return sumBy(notes, (note) => getNoteSample(note, harmonics, timeMs - note.startMs));
    });
}

function getNoteSample(note: Note, harmonics: number[], elapsedMs: number): number {
    const attack = elapsedMs / ATTACK_MS;
    const decay = 1 - elapsedMs / note.durationMs;
    const envelope = Math.max(0, Math.min(attack, decay));
    const phase = (2 * Math.PI * note.frequencyHz * elapsedMs) / 1000;
    const partials = harmonics.map((amplitude, index) => amplitude * Math.sin((index + 1) * phase));

    return envelope * sum(partials);
}
