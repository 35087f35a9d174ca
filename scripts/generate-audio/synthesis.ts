import { execFileSync } from 'node:child_process';

import type { Language } from '@/domain/settings';

import { DUTCH } from './vocabularies/dutch';
import { ENGLISH } from './vocabularies/english';
import { FRENCH } from './vocabularies/french';
import { GERMAN } from './vocabularies/german';
import { JAPANESE, JAPANESE_SHORT_WORDS } from './vocabularies/japanese';
import { MANDARIN } from './vocabularies/mandarin';
import { SPANISH } from './vocabularies/spanish';
import type { Vocabulary } from './vocabulary';

/** Writes `text` as speech to a WAV file at `outputPath`. */
type Synthesiser = (text: string, outputPath: string) => void;

type Voice = {
    vocabulary: Vocabulary;
    synthesiseSpeech: Synthesiser;
};

export type OpenJtalkPaths = {
    voicePath: string;
    dictionaryDirectory: string;
};

export function createVoices(openJtalkPaths: OpenJtalkPaths): Record<Language, Voice> {
    return {
        en: { vocabulary: ENGLISH, synthesiseSpeech: synthesiseEnglish },
        zh: { vocabulary: MANDARIN, synthesiseSpeech: synthesiseMandarin },
        ja: { vocabulary: JAPANESE, synthesiseSpeech: createOpenJtalkSynthesiser(openJtalkPaths) },
        fr: { vocabulary: FRENCH, synthesiseSpeech: createEspeakSynthesiser('fr') },
        de: { vocabulary: GERMAN, synthesiseSpeech: createEspeakSynthesiser('de') },
        es: { vocabulary: SPANISH, synthesiseSpeech: createEspeakSynthesiser('es') },
        nl: { vocabulary: DUTCH, synthesiseSpeech: createEspeakSynthesiser('nl') },
    };
}

function synthesiseEnglish(text: string, outputPath: string): void {
    execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', outputPath]);
}

function synthesiseMandarin(text: string, outputPath: string): void {
    // The default pitch range flattens the lexical tones.
    const ssml = `<prosody range="x-high">${text}</prosody>`;
    const voiceOptions = ['-v', 'cmn-latn-pinyin+f3', '-s', '140'];
    execFileSync('espeak-ng', [...voiceOptions, '-m', '-w', outputPath, ssml]);
}

function createEspeakSynthesiser(voiceName: string): Synthesiser {
    const voiceOptions = ['-v', voiceName, '-s', '155', '-a', '70'];

    return (text, outputPath) => {
        execFileSync('espeak-ng', [...voiceOptions, '-w', outputPath, text]);
    };
}

function createOpenJtalkSynthesiser(paths: OpenJtalkPaths): Synthesiser {
    const voiceOptions = ['-x', paths.dictionaryDirectory, '-m', paths.voicePath, '-g', '-6'];

    return (text, outputPath) => {
        const rate = JAPANESE_SHORT_WORDS.includes(text) ? '0.7' : '0.9';
        const options = [...voiceOptions, '-r', rate, '-ow', outputPath];
        execFileSync('open_jtalk', options, { input: text });
    };
}
