import countBy from 'lodash/countBy';

import { generatePrompts, listCaseQuestions } from '@test/prompt-samples';

import { getChallenge } from './catalog';
import { getPromptScope } from './scope';

function generateWholeClockPrompts(challengeId, level, promptCount = 300) {
    return generatePrompts({ challengeId, level, clockArea: 'whole' }, promptCount);
}

it.each([
    ['simple-colours', 3, 'Red, Blue', ['col_red', 'word_then', 'col_blue']],
    ['clock-numbers', 3, '10, 2', ['num_10', 'word_then', 'num_2']],
    ['clock-times', 1, '3:00', ['hour_3', 'minute_0']],
    ['clock-times', 2, '4:05', ['hour_4', 'minute_5']],
    ['clock-times', 3, '12:50 + 20 min', ['hour_12', 'minute_50', 'op_plus', 'duration_20']],
    ['clock-sums', 3, '9 + 6 + 4', ['num_9', 'op_plus', 'num_6', 'op_plus', 'num_4']],
    ['opposites', 2, '7', ['num_7']],
    ['months', 3, 'March, May', ['month_3', 'word_then', 'month_5']],
    ['one-back', 2, '7', ['num_7']],
])('%s level %i speaks "%s" as %j', (challengeId, level, text, expectedKeys) => {
    const questions = listCaseQuestions({ challengeId, level, clockArea: 'whole' });

    expect(questions.find((question) => question.text === text).audioKeys).toEqual(expectedKeys);
});

it.each([
    ['simple-colours', /^\w+, \w+$/],
    ['clock-numbers', /^\d+, \d+$/],
    ['clock-times', /^\d+:\d[05] \+ (5|10|15|20|30) min$/],
    ['clock-sums', /^\d+ \+ \d+ \+ \d+$/],
    ['opposites', /^\d+, \d+$/],
    ['months', /^\w+, \w+$/],
    ['step-or-stay', /^\d+, \d+$/],
    ['one-back', /^\d+, \d+$/],
])('combines every level 3 prompt of %s', (challengeId, expectedPattern) => {
    const prompts = generateWholeClockPrompts(challengeId, 3);

    expect(prompts.filter(({ text }) => !expectedPattern.test(text))).toEqual([]);
});

it.each([
    ['simple-colours', 1, 'Hear “yellow”, step to yellow'],
    ['clock-numbers', 2, 'Hear “two”, step to 2'],
    ['clock-times', 1, 'Hear “3:45”. Step to 3 for the hour, then 9 for the minute.'],
    ['clock-times', 3, '4:35 + 15 min is 4:50. Step to 4 for the hour, then 10 for the minute.'],
    ['clock-sums', 1, '9 + 6 is 15. Go round past 12 and step to 3.'],
    ['clock-sums', 3, '9 + 6 + 4 is 19. Go round past 12 and step to 7.'],
    ['opposites', 3, 'Hear “seven, then two”, step the other way to 1, then 8'],
    ['months', 1, 'Hear “March”, step to 3'],
    ['step-or-stay', 1, 'Hear “three”, step to 3. If a buzzer comes first, stay still.'],
    ['one-back', 1, 'Hear “three” and wait. Step to 3 when you hear “twelve”.'],
])('explains %s level %i with "%s"', (challengeId, level, expectedSentence) => {
    const challenge = getChallenge(challengeId);

    const example = challenge.createExample(getPromptScope(challenge, level, 'whole'), 'step');

    expect(example.sentence).toBe(expectedSentence);
});

describe('Clock Times at level 1', () => {
    it.each([
        ['right', 0, [12, 3, 6]],
        ['left', 1, [6, 9, 12]],
    ])('keeps the %s foot on its own side', (_side, targetIndex, expectedPositions) => {
        const prompts = generateWholeClockPrompts('clock-times', 1);

        expect(new Set(prompts.map(({ targets }) => targets[targetIndex]))).toEqual(
            new Set(expectedPositions),
        );
    });
});

describe('Clock Sums', () => {
    it('uses only the terms 3, 6, 9 and 12 at level 1', () => {
        const terms = generateWholeClockPrompts('clock-sums', 1).flatMap(({ text }) =>
            text.split(' + '),
        );

        expect(new Set(terms)).toEqual(new Set(['3', '6', '9', '12']));
    });

    it('selects its targets uniformly', () => {
        const prompts = generateWholeClockPrompts('clock-sums', 2, 12_000);

        const targetCounts = Object.values(countBy(prompts, 'targets'));

        expect(Math.min(...targetCounts)).toBeGreaterThan(900);
        expect(Math.max(...targetCounts)).toBeLessThan(1100);
    });
});

describe('Step or Stay', () => {
    const prompts = generateWholeClockPrompts('step-or-stay', 2, 8000);
    const stays = prompts.filter(({ variant }) => variant === 'stay');

    it('follows a step with a stay one time in three', () => {
        expect(stays.length / (prompts.length - stays.length)).toBeCloseTo(0.333, 1);
    });

    it('puts a stay only after a step', () => {
        const precedingPrompts = stays.map((stay) => prompts[prompts.indexOf(stay) - 1]);

        expect(precedingPrompts.filter((prompt) => prompt?.targets.length !== 1)).toEqual([]);
    });

    it('plays tone_stay before the number of a stay', () => {
        expect(stays[0].audioKeys).toEqual(['tone_stay', `num_${stays[0].text}`]);
    });
});
