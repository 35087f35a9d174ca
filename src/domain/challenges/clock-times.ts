import upperFirst from 'lodash/upperFirst';

import { wrapPosition } from '../clock';
import type { Level } from '../settings';
import { listPositionPairs, sampleInOrder, sampleItem } from './targets';
import type { Challenge, PromptScope, Question } from './types';

type ClockTime = { hour: number; minute: number };

const ADDED_MINUTES = [5, 10, 15, 20, 30];

// At level 1 each foot stays on its own side, so the legs never cross.
const RIGHT_FOOT_POSITIONS = [12, 3, 6];
const LEFT_FOOT_POSITIONS = [6, 9, 12];

/** The worked example is the first of these pairs whose positions are both allowed. */
const EXAMPLE_TARGETS = [
    [4, 10],
    [3, 9],
    [3, 6],
    [6, 9],
];

const LEVEL_CAPTIONS: Record<Level, string> = {
    1: 'Quarter hours',
    2: 'Any time, with cross-over steps',
    3: 'Add minutes, with cross-over steps',
};

function listTimeTargets({ level, allowedPositions }: PromptScope): number[][] {
    const pairs = listPositionPairs(allowedPositions, allowedPositions);
    if (level > 1) {
        return pairs;
    }
    return pairs.filter(
        ([hour, minutePosition]) =>
            RIGHT_FOOT_POSITIONS.includes(hour) && LEFT_FOOT_POSITIONS.includes(minutePosition),
    );
}

/** The time that is `minutesBefore` earlier than the one that the targets point to. */
function getTime([hour, minutePosition]: number[], minutesBefore = 0): ClockTime {
    const totalMinutes = hour * 60 + (minutePosition % 12) * 5 - minutesBefore;
    return { hour: wrapPosition(Math.floor(totalMinutes / 60)), minute: totalMinutes % 60 };
}

function createTimeQuestion({ hour, minute }: ClockTime): Question {
    return {
        text: `${hour}:${String(minute).padStart(2, '0')}`,
        audioKeys: [`hour_${hour}`, `minute_${minute}`],
    };
}

function createSumQuestion(targets: number[], addedMinutes: number): Question {
    const start = createTimeQuestion(getTime(targets, addedMinutes));
    return {
        text: `${start.text} + ${addedMinutes} min`,
        audioKeys: [...start.audioKeys, 'op_plus', `duration_${addedMinutes}`],
    };
}

function listQuestionsForTargets(targets: number[], level: Level): Question[] {
    return level === 3
        ? ADDED_MINUTES.map((addedMinutes) => createSumQuestion(targets, addedMinutes))
        : [createTimeQuestion(getTime(targets))];
}

export const clockTimes: Challenge = {
    id: 'clock-times',
    name: 'Clock Times',
    description: 'Tell the time with your feet',
    hasAudioOptions: true,
    maxLevel: 3,
    dialType: 'numbers',
    glyph: { strokePath: 'M0 -16V0H12', markedPositions: [12, 3] },
    defaults: { intervalSec: 6 },
    instructions: {
        standing: 'Right foot to the hour, then left foot to the minute, one foot at a time.',
        seated: 'Right hand to the hour, then left hand to the minute, one hand at a time.',
        wheelchair:
            'Roll to the hour, then the minute, returning after each. 12 stays where you first faced.',
    },
    promptCaptions: {
        standing: 'Right foot, then left foot',
        seated: 'Right hand, then left hand',
        wheelchair: 'The hour, then the minute',
    },
    targetLabels: { standing: ['R', 'L'], seated: ['R', 'L'] },
    describeLevel: ({ level }) => LEVEL_CAPTIONS[level],
    listQuestions: (scope) =>
        listTimeTargets(scope).flatMap((targets) => listQuestionsForTargets(targets, scope.level)),

    createPrompt(context) {
        const targets = sampleInOrder(listTimeTargets(context), context.previousPrompt);
        return { ...sampleItem(listQuestionsForTargets(targets, context.level)), targets };
    },

    createExample({ level, allowedPositions }, verb) {
        const [targets] = EXAMPLE_TARGETS.filter((pair) =>
            pair.every((position) => allowedPositions.includes(position)),
        );
        const time = createTimeQuestion(getTime(targets)).text;
        const question =
            level === 3 ? `${createSumQuestion(targets, 15).text} is ${time}` : `Hear “${time}”`;
        return {
            targets,
            sentence: `${question}. ${upperFirst(verb)} to ${targets[0]} for the hour, then ${targets[1]} for the minute.`,
        };
    },
};
