import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { PROMPT_CASES, listCaseQuestions } from '@test/prompt-samples';

import { CHALLENGES, getChallenge } from '../challenges/catalog';
import { getDefaultSettings } from '../challenges/resolve-settings';
import { LANGUAGES } from '../settings';
import clipDurations from './clip-durations.json';
import { createSpeechSequence, getFastestSpokenIntervalSec, isSpoken } from './playback';

const LANGUAGE_CASES = CHALLENGES.flatMap((challenge) =>
    (challenge.hasAudioOptions ? LANGUAGES : ['en']).map((language) => ({ challenge, language })),
);

function measurePlaybackMs({ clipIds, rate }) {
    return sumBy(clipIds, (clipId) => clipDurations[clipId]) / rate + (clipIds.length - 1) * 60;
}

describe.each(LANGUAGE_CASES)('$challenge.id in $language', ({ challenge, language }) => {
    const promptCases = PROMPT_CASES.filter(({ challengeId }) => challengeId === challenge.id);

    function listOverruns(promptCase) {
        // The order of the clips does not change their length.
        const questions = uniqBy(listCaseQuestions(promptCase), ({ audioKeys }) =>
            audioKeys.toSorted().join(),
        );
        const fastestSec = getFastestSpokenIntervalSec(challenge, { ...promptCase, language });

        return range(fastestSec, 10.5, 0.5).flatMap((intervalSec) =>
            questions.filter(
                (question) =>
                    measurePlaybackMs(createSpeechSequence(question, language, intervalSec)) >
                    intervalSec * 1000,
            ),
        );
    }

    it('has a clip for every key that it can produce', () => {
        const keys = new Set(
            promptCases.flatMap(listCaseQuestions).flatMap(({ audioKeys }) => audioKeys),
        );

        const missingKeys = [...keys].filter(
            (key) => !clipDurations[`${language}/${key}`] && !clipDurations[`tones/${key}`],
        );

        expect(missingKeys).toEqual([]);
    });

    it('finishes every prompt within every interval at which it is spoken', () => {
        expect(promptCases.flatMap(listOverruns)).toEqual([]);
    });

    it.each([1, 2, 3])('speaks level %i at the default interval', (level) => {
        expect(isSpoken(challenge, { ...getDefaultSettings(challenge), language, level })).toBe(
            true,
        );
    });
});

it.each(LANGUAGES)('speaks a single number at 1.0 s in %s', (language) => {
    const challenge = getChallenge('clock-numbers');
    const settings = { ...getDefaultSettings(challenge), language, level: 2, intervalSec: 1 };

    expect(isSpoken(challenge, settings)).toBe(true);
});
