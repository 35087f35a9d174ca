import sum from 'lodash/sum';

import { CLOCK_POSITIONS, QUARTER_POSITIONS, wrapPosition } from '../clock';
import type { Level } from '../settings';
import { createInstructions, joinAudioKeys } from './phrases';
import { sampleInOrder, sampleItem, selectExampleTargets } from './targets';
import type { Challenge, Question } from './types';

const LEVEL_CAPTIONS: Record<Level, string> = {
    1: 'Sums of 3, 6, 9 and 12',
    2: 'Any two numbers',
    3: 'Three numbers to add',
};

/** Every choice of the terms after the first. The target then determines the first term. */
const TRAILING_TERMS: Record<Level, number[][]> = {
    1: QUARTER_POSITIONS.map((term) => [term]),
    2: CLOCK_POSITIONS.map((term) => [term]),
    3: CLOCK_POSITIONS.flatMap((second) => CLOCK_POSITIONS.map((third) => [second, third])),
};

function completeTerms(target: number, trailingTerms: number[]): number[] {
    return [wrapPosition(target - sum(trailingTerms)), ...trailingTerms];
}

function createQuestion(terms: number[]): Question {
    return {
        text: terms.join(' + '),
        audioKeys: joinAudioKeys(
            terms.map((term) => `num_${term}`),
            'op_plus',
        ),
    };
}

export const clockSums: Challenge = {
    id: 'clock-sums',
    name: 'Clock Sums',
    description: 'Add up, then step to the answer',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: { strokePath: 'M-11 0H11M0 -11V11', markedPositions: [5] },
    defaults: { intervalSec: 6 },
    instructions: createInstructions('the answer'),
    describeLevel: ({ level }) => LEVEL_CAPTIONS[level],
    listQuestions: ({ level, allowedPositions }) =>
        allowedPositions.flatMap((target) =>
            TRAILING_TERMS[level].map((terms) => createQuestion(completeTerms(target, terms))),
        ),

    createPrompt({ level, allowedPositions, previousPrompt }) {
        const targetLists = allowedPositions.map((position) => [position]);
        const targets = sampleInOrder(targetLists, previousPrompt);
        const terms = completeTerms(targets[0], sampleItem(TRAILING_TERMS[level]));
        return { ...createQuestion(terms), targets };
    },

    createExample(scope, verb) {
        // Every clock area holds one of the preferred targets, and each gives a sum above 12.
        const hasThreeTerms = scope.level === 3;
        const [target] = selectExampleTargets(scope, hasThreeTerms ? [7, 3] : [3, 6]);
        const terms = completeTerms(target, hasThreeTerms ? [6, 4] : [6]);
        return {
            targets: [target],
            sentence: `${terms.join(' + ')} is ${sum(terms)}. Go round past 12 and ${verb} to ${target}.`,
        };
    },
};
