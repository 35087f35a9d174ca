import type { Article } from './types';
import { DataScene } from '../illustrations/data-scene';

export const dataArticle: Article = {
    title: 'Your data',
    introduction:
        'Your log is kept on this phone. There is no account, no advertising and no tracking.',
    illustration: {
        Scene: DataScene,
        description:
            'A phone shows an activity log, with a padlock in front of it and an envelope beside it.',
    },
    sections: [
        {
            type: 'facts',
            heading: 'What is kept',
            items: [
                {
                    title: 'The sessions you save',
                    text: 'Each has its date, challenge, main settings, length and steps, and any note you add.',
                },
                {
                    title: 'Steps are counted, not sensed',
                    text: 'Stepdial counts the steps that its prompts ask for. It cannot tell whether you moved, or where.',
                },
            ],
        },
        {
            type: 'facts',
            heading: 'Where it goes',
            items: [
                {
                    title: 'Stepdial sends nothing',
                    text: 'To share your activity, tap “Send log” in Activity or “Send report” in Progress. You choose who gets it.',
                },
                {
                    title: 'Your phone’s backup',
                    text: 'If your phone makes its own backup, that may include your log.',
                },
            ],
        },
        {
            type: 'facts',
            heading: 'How to delete it',
            items: [
                { title: 'One session', text: 'Open it on the Activity tab, then tap “Delete”.' },
                {
                    title: 'Every session',
                    text: 'Tap “Delete all activity” at the end of the Help tab. Your settings stay, and so do emails you have sent and backups already made.',
                },
            ],
        },
    ],
};
