import { getColourSegments, getSegmentsAt } from '../colours';
import type { Level } from '../settings';
import { createInstructions, describePairLevel, joinAudioKeys, joinInOrder } from './phrases';
import { listTargetLists, sampleTargets, selectExampleTargets } from './targets';
import type { Challenge, Question } from './types';

function createQuestion(targets: number[], level: Level): Question {
    const colours = getSegmentsAt(getColourSegments(level), targets);

    return {
        text: colours.map((colour) => colour.name).join(', '),
        audioKeys: joinAudioKeys(colours.map((colour) => `col_${colour.id}`)),
        colours,
    };
}

export const simpleColours: Challenge = {
    id: 'simple-colours',
    name: 'Simple Colours',
    description: 'Step to the colour you hear',
    hasAudioOptions: false,
    maxLevel: 3,
    dialType: 'colours',
    defaults: { intervalSec: 4 },
    instructions: {
        ...createInstructions('the colour'),
        wheelchair:
            'Turn to face the colour, roll out, then return. Red stays where you first faced.',
    },
    describeLevel: (scope) => describePairLevel(scope, 'colours'),
    listQuestions: (scope) =>
        listTargetLists(scope).map((targets) => createQuestion(targets, scope.level)),

    createPrompt(context) {
        const targets = sampleTargets(context);
        return { ...createQuestion(targets, context.level), targets };
    },

    createExample(scope, verb) {
        const targets = selectExampleTargets(scope, [2, 3, 6]);
        const colours = getSegmentsAt(getColourSegments(scope.level), targets);
        const colourNames = joinInOrder(colours.map((colour) => colour.id));
        return { targets, sentence: `Hear “${colourNames}”, ${verb} to ${colourNames}` };
    },
};
