import { PROMPT_CASES, listCaseQuestions } from '@test/prompt-samples';

import { getPromptLayout, splitPromptText } from './prompt-layout';

const SMALLEST_SCREEN = { width: 320, height: 568 };

it.each(['clock-numbers', 'opposites', 'step-or-stay', 'one-back'])(
    'sets a single number of %s at 160 or more on the smallest screen',
    (challengeId) => {
        const questions = listCaseQuestions({ challengeId, level: 2, clockArea: 'whole' });

        expect(getPromptLayout(questions, SMALLEST_SCREEN).fontSize).toBeGreaterThanOrEqual(160);
    },
);

it('sets every prompt at 56 or more on the smallest screen', () => {
    const fontSizes = PROMPT_CASES.map(
        (promptCase) => getPromptLayout(listCaseQuestions(promptCase), SMALLEST_SCREEN).fontSize,
    );

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(56);
});

it.each([
    ['Red, Blue', ['Red,', 'Blue']],
    ['4:50 + 15 min', ['4:50', '+ 15 min']],
    ['9 + 6 + 4', ['9 + 6', '+ 4']],
])('splits "%s" into the lines %j', (text, expectedLines) => {
    expect(splitPromptText(text, 2)).toEqual(expectedLines);
});
