import { wrapPosition } from '../clock';
import {
    createInstructions,
    createNumberQuestion,
    describePairLevel,
    getNumberWord,
    joinInOrder,
} from './phrases';
import { listTargetLists, sampleTargets, selectExampleTargets } from './targets';
import type { Challenge, Question } from './types';

function getOppositePosition(position: number): number {
    return wrapPosition(position + 6);
}

function createQuestion(targets: number[]): Question {
    return createNumberQuestion(targets.map(getOppositePosition));
}

export const opposites: Challenge = {
    id: 'opposites',
    name: 'Opposites',
    description: 'Step to the number opposite',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: { strokePath: 'M-14 0H14M-8 -6L-14 0L-8 6M8 -6L14 0L8 6', markedPositions: [3, 9] },
    defaults: { intervalSec: 5 },
    instructions: createInstructions('the opposite number'),
    describeLevel: describePairLevel,
    listQuestions: (scope) => listTargetLists(scope).map(createQuestion),

    createPrompt(context) {
        const targets = sampleTargets(context);
        return { ...createQuestion(targets), targets };
    },

    createExample(scope, verb) {
        const targets = selectExampleTargets(scope, [1, 8, 4, 10]);
        const words = joinInOrder(targets.map(getOppositePosition).map(getNumberWord));
        return {
            targets,
            sentence: `Hear “${words}”, ${verb} the other way to ${joinInOrder(targets)}`,
        };
    },
};
