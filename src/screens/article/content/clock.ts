import { ANSWER_REVEAL_NAMES } from '@/domain/labels';

import type { Article } from './types';
import { ClockScene } from '../illustrations/clock-scene';

export const clockArticle: Article = {
    title: 'Picture the clock',
    introduction: 'Imagine a big clock face on the floor, with you in the centre. You need no mat.',
    illustration: {
        Scene: ClockScene,
        description:
            'A woman in the centre of a clock on the floor steps towards 12. Her phone stands ahead of her at chest height.',
    },
    example: 'You hear “twelve”. Take one step forwards, then step back to the centre.',
    sections: [
        {
            type: 'steps',
            heading: 'How it works',
            items: [
                {
                    title: 'Make some room',
                    text: 'Clear the floor and keep a sturdy support within reach.',
                },
                {
                    title: 'Prop up your phone',
                    text: 'Put it ahead of you at chest height, so that you can keep your head up.',
                },
                {
                    title: 'Face 12',
                    text: '12 is in front, 3 to your right, 6 behind and 9 to your left.',
                },
                {
                    title: 'Listen, then step',
                    text: 'Take one comfortable step towards the answer with your nearer foot.',
                },
                {
                    title: 'Come back',
                    text: 'Return to the centre each time, and wait for the next prompt.',
                },
            ],
        },
        {
            type: 'dial',
            heading: 'What you see on screen',
            target: 2,
            caption:
                'The same clock from above, with your feet in the centre. Here you would step to 2.',
        },
        {
            type: 'settings',
            heading: 'Settings for a first go',
            settings: [
                {
                    label: 'Prompt interval',
                    value: '6.0 seconds',
                    reason: 'The time you have to step and come back. A bigger number is slower.',
                },
                { label: 'Level', value: '1', reason: 'Just four directions: 12, 3, 6 and 9.' },
                {
                    label: 'Show the answer',
                    value: ANSWER_REVEAL_NAMES.immediate,
                    reason: 'The clock on screen lights up where to go.',
                },
                {
                    label: 'Time to get ready',
                    value: '10 seconds',
                    reason: 'Time to walk from your phone to the centre.',
                },
            ],
        },
    ],
    suggestedChallengeId: 'clock-numbers',
};
