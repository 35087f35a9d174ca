import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Clip, writeAssetsModule, writeClipFiles, writeDurations } from './output';
import { normalizeLevel, processSpeech } from './processing';
import { readSamples } from './sox';
import { createVoices, type OpenJtalkPaths } from './synthesis';
import { synthesizeTone, TONES } from './tones';
import { listPhrases } from './vocabulary';

function parseOptions(): OpenJtalkPaths {
    const { values } = parseArgs({
        options: { 'mei-voice': { type: 'string' }, dictionary: { type: 'string' } },
    });
    const { 'mei-voice': voicePath, dictionary: dictionaryDirectory } = values;

    if (!voicePath || !dictionaryDirectory) {
        throw new Error(
            '--mei-voice <file> and --dictionary <directory> are required. See docs/audio.md.',
        );
    }

    return { voicePath, dictionaryDirectory };
}

function createSpeechClips(openJtalkPaths: OpenJtalkPaths): Clip[] {
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'stepdial-audio-'));
    const speechPath = path.join(temporaryDirectory, 'speech.wav');

    try {
        return Object.entries(createVoices(openJtalkPaths)).flatMap(([language, voice]) =>
            listPhrases(voice.vocabulary).map(({ key, text }) => {
                voice.synthesizeSpeech(text, speechPath);

                return {
                    id: `${language}/${key}`,
                    samples: processSpeech(readSamples(speechPath)),
                };
            }),
        );
    } finally {
        rmSync(temporaryDirectory, { recursive: true });
    }
}

function createToneClips(): Clip[] {
    return Object.entries(TONES).map(([key, tone]) => ({
        id: `tones/${key}`,
        samples: normalizeLevel(synthesizeTone(tone)),
    }));
}

// Nothing is written until every clip exists, so a failed synthesizer leaves the checkout intact.
const clips = [...createSpeechClips(parseOptions()), ...createToneClips()];

writeClipFiles(clips);
writeDurations(clips);
writeAssetsModule(clips);
console.log(`Wrote ${clips.length} clips.`);
