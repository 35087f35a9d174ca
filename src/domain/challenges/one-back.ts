import upperFirst from 'lodash/upperFirst';

import {
    createInstructions,
    createNumberQuestion,
    describePairLevel,
    getNumberWord,
    joinInOrder,
} from './phrases';
import { getOrderPositions, listTargetLists, sampleTargets, selectExampleTargets } from './targets';
import type { Challenge } from './types';

export const oneBack: Challenge = {
    id: 'one-back',
    name: 'One Back',
    description: 'Step to the one you heard before',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: {
        strokePath: 'M-5 -13L-12 -6L-5 1M-12 -6H3A9 9 0 0 1 3 12H-4',
        markedPositions: [8],
    },
    defaults: { intervalSec: 5, answerReveal: 'halfway' },
    instructions: createInstructions('the number you heard before', ' Keep the new one in mind.'),
    promptCaptions: {
        standing: 'Step to the one before',
        seated: 'Reach to the one before',
        wheelchair: 'Roll to the one before',
    },
    describeLevel: describePairLevel,
    listQuestions: (scope) => listTargetLists(scope).map(createNumberQuestion),

    createPrompt(context) {
        const spokenNumbers = sampleTargets(context);
        const targets = getOrderPositions(context.previousPrompt);
        const prompt = {
            ...createNumberQuestion(spokenNumbers),
            targets,
            orderPositions: spokenNumbers,
        };

        return context.previousPrompt
            ? { ...prompt, countdownCaption: `Remember ${targets.join(', ')}` }
            : { ...prompt, caption: 'Remember this one' };
    },

    createExample(scope, verb) {
        const targets = selectExampleTargets(scope, [2, 7, 5, 10]);
        const nextNumbers = scope.allowedPositions
            .filter((position) => !targets.includes(position))
            .slice(-targets.length);
        const firstWords = targets.map(getNumberWord).join(', ');
        const nextWords = nextNumbers.map(getNumberWord).join(', ');
        return {
            targets,
            sentence: `Hear “${firstWords}” and wait. ${upperFirst(verb)} to ${joinInOrder(targets)} when you hear “${nextWords}”.`,
        };
    },
};
