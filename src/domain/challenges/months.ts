import { createInstructions, describePairLevel, joinAudioKeys, joinInOrder } from './phrases';
import { listTargetLists, sampleTargets, selectExampleTargets } from './targets';
import type { Challenge, Question } from './types';

const MONTH_NAMES = [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
];

function getMonthName(position: number): string {
    return MONTH_NAMES[position - 1];
}

function createQuestion(targets: number[]): Question {
    return {
        text: targets.map(getMonthName).join(', '),
        audioKeys: joinAudioKeys(targets.map((position) => `month_${position}`)),
    };
}

export const months: Challenge = {
    id: 'months',
    name: 'Months',
    description: 'Step to the month’s number',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: { strokePath: 'M-11 -9H11V12H-11ZM-11 -1H11M-5 -14V-9M5 -14V-9', markedPositions: [3] },
    defaults: { intervalSec: 5, answerReveal: 'halfway' },
    instructions: createInstructions('the month’s number', ' January is 1.'),
    describeLevel: (scope) => describePairLevel(scope, 'months'),
    listQuestions: (scope) => listTargetLists(scope).map(createQuestion),

    createPrompt(context) {
        const targets = sampleTargets(context);
        return { ...createQuestion(targets), targets };
    },

    createExample(scope, verb) {
        const targets = selectExampleTargets(scope, [3, 10, 6]);
        const monthNames = joinInOrder(targets.map(getMonthName));
        return { targets, sentence: `Hear “${monthNames}”, ${verb} to ${joinInOrder(targets)}` };
    },
};
