import { createEntry } from '@test/builders';

import { pressButton } from '../actions';
import type { ScreenStates } from './screen-state';

const WEEK_ENTRIES = [
    createEntry({ startedAt: '2027-03-22T09:00:00+11:00', intervalSec: 4 }),
    createEntry({ startedAt: '2027-03-23T09:00:00+11:00', challengeId: 'simple-colours' }),
    createEntry({ startedAt: '2027-03-25T09:00:00+11:00', challengeId: 'simple-colours' }),
    createEntry({ startedAt: '2027-03-26T09:00:00+11:00', intervalSec: 3.5 }),
];

const SEPTEMBER_ENTRIES = ['14', '16', '21', '30'].map((day) =>
    createEntry({ startedAt: `2026-09-${day}T09:00:00+10:00`, intervalSec: 2.5 }),
);

const LARGEST_ENTRIES = ['01', '08', '15', '22'].map((day, index) =>
    createEntry({
        startedAt: `2027-03-${day}T09:00:00+11:00`,
        challengeId: 'simple-colours',
        mode: 'wheelchair',
        intervalSec: index === 0 ? 9.5 : 10,
        durationSec: 20 + index * 30_000,
    }),
);

export const PROGRESS_STATES: ScreenStates = {
    progress: (_page, openPath) => openPath('/progress', { scenario: 'history' }),
    'progress-empty': (_page, openPath) => openPath('/progress'),
    'progress-one-session': (_page, openPath) =>
        openPath('/progress', { entries: [createEntry()] }),
    'progress-one-week': (_page, openPath) => openPath('/progress', { entries: WEEK_ENTRIES }),
    'progress-during-gap': (_page, openPath) =>
        openPath('/progress', { entries: SEPTEMBER_ENTRIES }),
    'progress-after-gap-first-month': async (page, openPath) => {
        await openPath('/progress', { entries: [...SEPTEMBER_ENTRIES, createEntry()] });
        for (let pressCount = 0; pressCount < 6; pressCount += 1) {
            await pressButton(page, 'Previous month');
        }
    },
    'progress-largest': (_page, openPath) => openPath('/progress', { entries: LARGEST_ENTRIES }),
    'progress-large-history': (_page, openPath) =>
        openPath('/progress', { scenario: 'large-history' }),
    'progress-send-failed': async (page, openPath) => {
        await openPath('/progress', { scenario: 'history,mail-unavailable,share-unavailable' });
        await pressButton(page, 'Send report');
    },
};
