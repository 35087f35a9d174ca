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
type Synthesizer = (text: string, outputPath: string) => void;

type Voice = {
    vocabulary: Vocabulary;
    synthesizeSpeech: Synthesizer;
};

export type OpenJtalkPaths = {
    voicePath: string;
    dictionaryDirectory: string;
};

export function createVoices(openJtalkPaths: OpenJtalkPaths): Record<Language, Voice> {
    return {
        en: { vocabulary: ENGLISH, synthesizeSpeech: synthesizeEnglish },
        zh: { vocabulary: MANDARIN, synthesizeSpeech: synthesizeMandarin },
        ja: { vocabulary: JAPANESE, synthesizeSpeech: createOpenJtalkSynthesizer(openJtalkPaths) },
        fr: { vocabulary: FRENCH, synthesizeSpeech: createEspeakSynthesizer('fr') },
        de: { vocabulary: GERMAN, synthesizeSpeech: createEspeakSynthesizer('de') },
        es: { vocabulary: SPANISH, synthesizeSpeech: createEspeakSynthesizer('es') },
        nl: { vocabulary: DUTCH, synthesizeSpeech: createEspeakSynthesizer('nl') },
    };
}

function synthesizeEnglish(text: string, outputPath: string): void {
    execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', outputPath]);
}

function synthesizeMandarin(text: string, outputPath: string): void {
    // The default pitch range flattens the lexical tones.
    const ssml = `<prosody range="x-high">${text}</prosody>`;
    const voiceOptions = ['-v', 'cmn-latn-pinyin+f3', '-s', '140'];
    execFileSync('espeak-ng', [...voiceOptions, '-m', '-w', outputPath, ssml]);
}

function createEspeakSynthesizer(voiceName: string): Synthesizer {
    const voiceOptions = ['-v', voiceName, '-s', '155', '-a', '70'];

    return (text, outputPath) => {
        execFileSync('espeak-ng', [...voiceOptions, '-w', outputPath, text]);
    };
}

function createOpenJtalkSynthesizer(paths: OpenJtalkPaths): Synthesizer {
    const voiceOptions = ['-x', paths.dictionaryDirectory, '-m', paths.voicePath, '-g', '-6'];

    return (text, outputPath) => {
        const rate = JAPANESE_SHORT_WORDS.includes(text) ? '0.7' : '0.9';
        const options = [...voiceOptions, '-r', rate, '-ow', outputPath];
        execFileSync('open_jtalk', options, { input: text });
    };
}
