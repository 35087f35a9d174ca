import type { Page } from '@playwright/test';

import { createEntry } from '@test/builders';

import { pressButton } from '../actions';
import type { ScreenStates } from './screen-state';

async function typeConfirmation(page: Page) {
    await pressButton(page, 'Delete all activity');
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
}

async function deleteAllActivity(page: Page) {
    await typeConfirmation(page);
    await pressButton(page, 'Delete all activity');
}

export const HELP_STATES: ScreenStates = {
    help: (_page, openPath) => openPath('/help'),
    'help-delete-confirmation': async (page, openPath) => {
        await openPath('/help', { scenario: 'history' });
        await typeConfirmation(page);
    },
    'help-delete-empty': async (page, openPath) => {
        await openPath('/help');
        await pressButton(page, 'Delete all activity');
    },
    'help-delete-unreadable': async (page, openPath) => {
        await openPath('/help', {
            entries: [createEntry()],
            records: { 'entry:corrupt': 'corrupt' },
        });
        await pressButton(page, 'Delete all activity');
    },
    'help-delete-failed': async (page, openPath) => {
        await openPath('/help', { scenario: 'history,disk-full' });
        await deleteAllActivity(page);
    },
    'help-deleted': async (page, openPath) => {
        await openPath('/help', { scenario: 'history' });
        await deleteAllActivity(page);
    },
    'article-clock': (_page, openPath) => openPath('/article/clock'),
    'article-outdoors': (_page, openPath) => openPath('/article/outdoors'),
    'article-seated': (_page, openPath) => openPath('/article/seated'),
    'article-wheelchair': (_page, openPath) => openPath('/article/wheelchair'),
    'article-safety': (_page, openPath) => openPath('/article/safety'),
    'article-evidence': (_page, openPath) => openPath('/article/evidence'),
    'article-data': (_page, openPath) => openPath('/article/data'),
    'article-unknown': (_page, openPath) => openPath('/article/unknown'),
    settings: (_page, openPath) => openPath('/settings'),
    'settings-save-failed': async (page, openPath) => {
        await openPath('/settings', { scenario: 'disk-full' });
        await page.getByRole('switch', { name: 'Play sound in silent mode' }).click();
    },
};
