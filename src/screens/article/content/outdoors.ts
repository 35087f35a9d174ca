import { REST_SCHEDULE_NAMES } from '@/domain/labels';

import type { Article } from './types';
import { OutdoorsScene } from '../illustrations/outdoors-scene';

export const outdoorsArticle: Article = {
    title: 'A big circle outdoors',
    introduction: 'Make the clock bigger, and each step becomes a run.',
    illustration: {
        Scene: OutdoorsScene,
        description:
            'A runner in a park sprints from the centre of four cones towards the cone at 12. A speaker calls the number.',
    },
    example:
        'Your cones are 3 metres away. You hear “twelve”. Run to the cone in front, then back to the centre.',
    sections: [
        {
            type: 'steps',
            heading: 'Set it up',
            items: [
                {
                    title: 'Put out cones',
                    text: 'On firm, level ground, mark 12, 3, 6 and 9. Add the other eight for levels 2 and 3.',
                },
                {
                    title: 'Check the distance',
                    text: 'You should be able to run out and back before the next prompt. If not, bring the cones in.',
                },
                {
                    title: 'Bring a speaker',
                    text: 'Connect it to your phone, so that you can hear from every cone.',
                },
                {
                    title: 'Leave the screen on',
                    text: 'It stays awake by itself. Locking your phone pauses the session.',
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
                    reason: 'Allow more time for a wider circle.',
                },
                {
                    label: 'Time to get ready',
                    value: '20 seconds',
                    reason: 'Time to put your phone down and reach the centre.',
                },
                {
                    label: 'Rest breaks',
                    value: REST_SCHEDULE_NAMES['20/20'],
                    reason: 'Work in rounds. A tone tells you when to rest.',
                },
            ],
        },
    ],
};
