import { CLOCK_AREA_NAMES, MODE_NAMES } from '@/domain/labels';

import type { Article } from './types';
import { SeatedScene } from '../illustrations/seated-scene';

export const seatedArticle: Article = {
    title: 'Seated reaching',
    introduction: 'Every challenge works from a chair. Your hands do the stepping.',
    illustration: {
        Scene: SeatedScene,
        description:
            'A man on a chair in the centre of the clock reaches one hand towards 12, with both feet flat on the floor.',
    },
    example: 'You hear “twelve”. Reach straight ahead with one hand, then sit tall again.',
    sections: [
        {
            type: 'steps',
            heading: 'How it works',
            items: [
                {
                    title: 'Choose a steady chair',
                    text: 'Use one that cannot slide or swivel. In a wheelchair, put the brakes on.',
                },
                {
                    title: 'Sit tall, facing 12',
                    text: 'Keep your feet flat. 3 is to your right and 9 to your left.',
                },
                {
                    title: 'Listen, then reach',
                    text: 'Use the nearer hand, and go only as far as is comfortable.',
                },
                {
                    title: 'Sit tall again',
                    text: 'Each reach you are asked for counts as one step in your log.',
                },
            ],
        },
        {
            type: 'settings',
            heading: 'Settings to try',
            settings: [
                {
                    label: 'Prompt interval',
                    value: '5.0 seconds',
                    reason: 'Time to sit tall between reaches.',
                },
                {
                    label: 'Mode',
                    value: MODE_NAMES.seated,
                    reason: 'The instructions tell you how to reach.',
                },
                {
                    label: 'Clock area',
                    value: CLOCK_AREA_NAMES.front,
                    reason: 'You never have to reach behind you.',
                },
            ],
        },
    ],
};
