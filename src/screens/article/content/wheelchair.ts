import { CLOCK_AREA_NAMES, MODE_NAMES, REST_SCHEDULE_NAMES } from '@/domain/labels';

import type { Article } from './types';
import { WheelchairScene } from '../illustrations/wheelchair-scene';

export const wheelchairArticle: Article = {
    title: 'Using a wheelchair',
    introduction: 'Turn, roll out and come back. The clock stays still while you move.',
    illustration: {
        Scene: WheelchairScene,
        description:
            'A man in a wheelchair in the centre of the clock has turned a little to his right and rolls towards 1.',
    },
    example:
        'You hear “one”. Turn a little to your right, roll out towards 1, then return to the centre.',
    sections: [
        {
            type: 'steps',
            heading: 'How it works',
            items: [
                {
                    title: 'Find a level floor',
                    text: 'Leave enough room to turn all the way round.',
                },
                {
                    title: 'Choose your 12',
                    text: 'Face your phone, a door or a window. 12 stays there, however you turn.',
                },
                {
                    title: 'Turn, then roll',
                    text: 'Face the answer and roll out. One push is enough.',
                },
                {
                    title: 'Return to the centre',
                    text: 'Each trip you are asked for counts as one step in your log.',
                },
            ],
        },
        {
            type: 'settings',
            heading: 'Settings to try',
            settings: [
                {
                    label: 'Prompt interval',
                    value: '8.0 seconds',
                    reason: 'Turning takes longer than stepping.',
                },
                {
                    label: 'Mode',
                    value: MODE_NAMES.wheelchair,
                    reason: 'The instructions tell you how to turn and roll.',
                },
                {
                    label: 'Clock area',
                    value: CLOCK_AREA_NAMES.front,
                    reason: 'Smaller turns, for a smaller room.',
                },
                {
                    label: 'Rest breaks',
                    value: REST_SCHEDULE_NAMES['60/30'],
                    reason: 'A regular rest for your arms.',
                },
            ],
        },
        {
            type: 'warning',
            heading: 'Brakes on for reaching',
            text: `If you would rather reach than roll, put your brakes on first and set Mode to ${MODE_NAMES.seated}.`,
        },
    ],
};
