import { clockNumbers } from './clock-numbers';
import { createInstructions, describePairLevel } from './phrases';
import type { Challenge, Question } from './types';

const STAY_PROBABILITY = 1 / 3;

function createStayQuestion({ text, audioKeys }: Question): Question {
    return { text, audioKeys: ['tone_stay', ...audioKeys], variant: 'stay', toneKey: 'tone_stay' };
}

export const stepOrStay: Challenge = {
    id: 'step-or-stay',
    name: 'Step or Stay',
    description: 'Hold still at the buzzer',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: { strokePath: 'M-13 -9L-1 0L-13 9ZM6 -9V9M14 -9V9', markedPositions: [10] },
    defaults: { intervalSec: 4 },
    instructions: createInstructions(
        'the number',
        ' If a buzzer sounds and the screen turns red, stay still.',
    ),
    describeLevel: describePairLevel,
    listQuestions: (scope) =>
        clockNumbers
            .listQuestions(scope)
            .flatMap((question) => [question, createStayQuestion(question)]),

    createPrompt(context) {
        const stepPrompt = clockNumbers.createPrompt(context);
        const previousTargets = context.previousPrompt?.targets ?? [];
        const isStay = previousTargets.length > 0 && Math.random() < STAY_PROBABILITY;

        return isStay
            ? { ...createStayQuestion(stepPrompt), targets: [], orderPositions: previousTargets }
            : stepPrompt;
    },

    createExample(scope, verb) {
        const { targets, sentence } = clockNumbers.createExample(scope, verb);
        return { targets, sentence: `${sentence}. If a buzzer comes first, stay still.` };
    },
};
