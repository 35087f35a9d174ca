import type { Article } from './types';
import { EvidenceScene } from '../illustrations/evidence-scene';

export const evidenceArticle: Article = {
    title: 'Why step training',
    introduction: 'Step training means practising quick, accurate steps in every direction.',
    illustration: {
        Scene: EvidenceScene,
        description:
            'Two research papers, from 2017 and 2024, and a magnifying glass over a pair of shoe prints.',
    },
    sections: [
        {
            type: 'facts',
            heading: 'What research found',
            items: [
                {
                    title: 'A review of 7 trials',
                    text: 'Across 660 older people, step training cut the rate of falls by about half.',
                    source: 'Okubo and others, British Journal of Sports Medicine, 2017',
                },
                {
                    title: 'One large trial',
                    text: 'Among 769 older people, step training cut the rate of falls by about a quarter.',
                    source: 'Sturnieks and others, Nature Medicine, 2024',
                },
            ],
        },
        {
            type: 'warning',
            heading: 'What about Stepdial?',
            text: 'Those trials used other programmes and equipment. Stepdial has not been tested in a trial, and does not claim to prevent falls.',
        },
    ],
};
