import {
    createInstructions,
    createNumberQuestion,
    describePairLevel,
    getNumberWord,
    joinInOrder,
} from './phrases';
import { listTargetLists, sampleTargets, selectExampleTargets } from './targets';
import type { Challenge } from './types';

export const clockNumbers: Challenge = {
    id: 'clock-numbers',
    name: 'Clock Numbers',
    description: 'Step to the number you hear',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: { text: '2', markedPositions: [2] },
    defaults: { intervalSec: 4 },
    instructions: createInstructions('the number'),
    describeLevel: describePairLevel,
    listQuestions: (scope) => listTargetLists(scope).map(createNumberQuestion),

    createPrompt(context) {
        const targets = sampleTargets(context);
        return { ...createNumberQuestion(targets), targets };
    },

    createExample(scope, verb) {
        const targets = selectExampleTargets(scope, [2, 7, 5, 10]);
        const words = joinInOrder(targets.map(getNumberWord));
        return { targets, sentence: `Hear “${words}”, ${verb} to ${joinInOrder(targets)}` };
    },
};
