import { CLOCK_AREA_NAMES } from '@/domain/labels';

import type { Article } from './types';
import { SafetyScene } from '../illustrations/safety-scene';

export const safetyArticle: Article = {
    title: 'Stay safe',
    introduction: 'Take a minute to get ready, and go at a pace that feels steady.',
    illustration: {
        Scene: SafetyScene,
        description:
            'A woman in firm shoes stands on a clear floor, with one hand on a kitchen worktop.',
    },
    sections: [
        {
            type: 'warning',
            heading: 'When to stop',
            text: 'Stop and seek medical advice if you have chest pain, feel dizzy or are severely short of breath.',
        },
        {
            type: 'checklist',
            heading: 'Before you start',
            items: [
                {
                    title: 'Ask for advice',
                    text: 'If you have had a fall, or are afraid of falling, see a physiotherapist first.',
                },
                {
                    title: 'Clear the space',
                    text: 'Move rugs, cables and anything else you could trip on. Look behind you too.',
                },
                {
                    title: 'Have a support nearby',
                    text: 'Choose one that cannot move, such as a kitchen worktop or a fixed rail.',
                },
                {
                    title: 'Wear firm shoes',
                    text: 'Do not step in loose slippers, or in just your socks.',
                },
                {
                    title: 'Put the brakes on',
                    text: 'Do this every time you reach from a wheelchair.',
                },
            ],
        },
        {
            type: 'settings',
            heading: 'Gentler settings',
            settings: [
                {
                    label: 'Prompt interval',
                    value: '8.0 seconds',
                    reason: 'Start slowly. It is fine to let a prompt go by.',
                },
                {
                    label: 'Level',
                    value: '1',
                    reason: 'In Clock Times, levels 2 and 3 cross one leg over the other.',
                },
                {
                    label: 'Clock area',
                    value: CLOCK_AREA_NAMES.front,
                    reason: `No answer is behind you. Support on your left? Choose ${CLOCK_AREA_NAMES.right}. On your right? Choose ${CLOCK_AREA_NAMES.left}.`,
                },
                {
                    label: 'Time to get ready',
                    value: '20 seconds',
                    reason: 'No need to hurry to the centre.',
                },
            ],
        },
    ],
};
