import { LONGEST_NOTE, createEntry } from '@test/builders';

import { pressButton, swipeFirstEntry } from '../actions';
import type { ScreenStates } from './screen-state';

const ENTRY = createEntry({ id: 'first', note: 'Stepping back to 6 felt steadier.' });

const LARGEST_ENTRY = createEntry({
    id: 'largest',
    challengeId: 'simple-colours',
    level: 3,
    intervalSec: 1,
    mode: 'wheelchair',
    durationSec: 3600,
    steps: 7200,
    prompts: 3600,
    note: LONGEST_NOTE,
});

export const ACTIVITY_STATES: ScreenStates = {
    'activity-empty': (_page, openPath) => openPath('/activity'),
    activity: (_page, openPath) => openPath('/activity', { scenario: 'history' }),
    'activity-seven-digits': (_page, openPath) =>
        openPath('/activity', {
            entries: [createEntry({ steps: 2_468_000, durationSec: 4_938_000 })],
        }),
    'activity-swiped': async (page, openPath) => {
        await openPath('/activity', { scenario: 'history' });
        await swipeFirstEntry(page);
    },
    'activity-unreadable-and-send-failed': async (page, openPath) => {
        await openPath('/activity', {
            scenario: 'mail-unavailable,share-unavailable',
            entries: [ENTRY],
            records: { 'entry:corrupt': 'corrupt' },
        });
        await pressButton(page, 'Send log');
    },
    entry: (_page, openPath) => openPath('/entry/first', { entries: [ENTRY] }),
    'entry-largest': (_page, openPath) => openPath('/entry/largest', { entries: [LARGEST_ENTRY] }),
    'entry-save-failed': async (page, openPath) => {
        await openPath('/entry/first', { scenario: 'disk-full', entries: [ENTRY] });
        await page.getByTestId('note-input').fill('One hand on the bench');
        await pressButton(page, 'Save note');
    },
    'entry-leave-confirmation': async (page, openPath) => {
        await openPath('/entry/first', { entries: [ENTRY] });
        await page.getByTestId('note-input').fill('One hand on the bench');
        await pressButton(page, 'Back');
    },
    'entry-delete-confirmation': async (page, openPath) => {
        await openPath('/entry/first', { entries: [ENTRY] });
        await pressButton(page, 'Delete');
    },
    'entry-delete-failed': async (page, openPath) => {
        await openPath('/entry/first', { scenario: 'disk-full', entries: [ENTRY] });
        await pressButton(page, 'Delete');
        await pressButton(page, 'Delete entry');
    },
};
