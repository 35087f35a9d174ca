import clamp from 'lodash/clamp';

import { getPromptScope } from '../challenges/scope';
import type { Challenge, Question } from '../challenges/types';
import { INTERVAL_SEC_RANGE, type ChallengeSettings, type Language } from '../settings';
import { getClipId, getSpeechMs } from './clips';

export type ClipSequence = { clipIds: string[]; rate: number };

/** Speech aims to end by this fraction of the interval, which leaves time to step. */
const SPEECH_FRACTION = 0.7;
const MAX_RATE = 2;
const CLIP_GAP_MS = 60;

function getClipIds(question: Question, language: Language): string[] {
    return question.audioKeys.map((key) => getClipId(key, language));
}

export function getPlaybackMs({ clipIds, rate }: ClipSequence): number {
    return getSpeechMs(clipIds) / rate + (clipIds.length - 1) * CLIP_GAP_MS;
}

export function createToneSequence(toneKey: string): ClipSequence {
    return { clipIds: [getClipId(toneKey, 'en')], rate: 1 };
}

export function createSpeechSequence(
    question: Question,
    language: Language,
    intervalSec: number,
): ClipSequence {
    const clipIds = getClipIds(question, language);
    const rate = getSpeechMs(clipIds) / (SPEECH_FRACTION * intervalSec * 1000);
    return { clipIds, rate: clamp(rate, 1, MAX_RATE) };
}

/** The shortest interval in which the longest prompt for these settings can be spoken. */
export function getFastestSpokenIntervalSec(
    challenge: Challenge,
    { level, clockArea, language }: Pick<ChallengeSettings, 'level' | 'clockArea' | 'language'>,
): number {
    const questions = challenge.listQuestions(getPromptScope(challenge, level, clockArea));
    const playbackLengthsMs = questions.map((question) =>
        getPlaybackMs({ clipIds: getClipIds(question, language), rate: MAX_RATE }),
    );
    const longestSec = Math.max(...playbackLengthsMs) / 1000;
    const { min, step } = INTERVAL_SEC_RANGE;
    return Math.max(min, Math.ceil(longestSec / step) * step);
}

/** Speech never changes the interval: when one prompt cannot be spoken in time, all are tones. */
export function isSpoken(challenge: Challenge, settings: ChallengeSettings): boolean {
    return settings.intervalSec >= getFastestSpokenIntervalSec(challenge, settings);
}

/** A random prompt at its session rate, or at rate 1 when the session would play tones. */
export function createPreviewSequence(
    challenge: Challenge,
    settings: ChallengeSettings,
): ClipSequence {
    const scope = getPromptScope(challenge, settings.level, settings.clockArea);
    const prompt = challenge.createPrompt({ ...scope, previousPrompt: null });
    const sequence = createSpeechSequence(prompt, settings.language, settings.intervalSec);

    return isSpoken(challenge, settings) ? sequence : { ...sequence, rate: 1 };
}
