import { CHALLENGES } from '@/domain/challenges/catalog';
import { createEntry } from '@test/builders';

import { createSettingsRecord, pressButton } from '../actions';
import { INJECTED_ERROR, expect } from '../fixtures';
import type { ScreenStates } from './screen-state';

const SHEET_LABELS = {
    'clock-area': /^Clock area/,
    'show-the-answer': /^Show the answer/,
    'time-to-get-ready': /^Time to get ready/,
    'rest-breaks': /^Rest breaks/,
};

export const SETUP_STATES: ScreenStates = {
    'challenges-first-launch': (_page, openPath) => openPath('/'),
    challenges: (_page, openPath) => openPath('/', { scenario: 'history' }),
    'challenges-every-setting': (_page, openPath) =>
        openPath('/', {
            entries: [createEntry()],
            records: createSettingsRecord('clock-numbers', {
                mode: 'wheelchair',
                language: 'ja',
                volume: 80,
                clockArea: 'front',
                answerReveal: 'never',
                countdownSec: 20,
                restSchedule: '120/60',
            }),
        }),
    setup: (_page, openPath) => openPath('/challenge/clock-numbers', { scenario: 'history' }),
    'setup-hint': async (page, openPath) => {
        await openPath('/challenge/clock-numbers');
        await page.getByTestId('interval-input').fill('0.2');
        await pressButton(page, 'Start');
    },
    'setup-muted': (_page, openPath) =>
        openPath('/challenge/simple-colours', { scenario: 'muted' }),
    'setup-tones-and-failed-write': async (page, openPath) => {
        await openPath('/challenge/clock-times', {
            scenario: 'disk-full',
            records: createSettingsRecord('clock-times', { level: 3, intervalSec: 1.5 }),
        });
        await pressButton(page, 'Decrease prompt interval');
    },
    'audio-options': (_page, openPath) =>
        openPath('/challenge/clock-numbers/options', {
            records: createSettingsRecord('clock-numbers', { language: 'de', volume: 80 }),
        }),
    'audio-options-volume-zero': async (page, openPath) => {
        await openPath('/challenge/months/options', {
            records: createSettingsRecord('months', { volume: 0 }),
        });
        await pressButton(page, 'Decrease volume');
    },
    error: async (page, openPath) => {
        await openPath('/');
        // Makes the next screen throw when it formats the default interval of 4.0 s.
        await page.evaluate((message) => {
            const formatNatively = Number.prototype.toFixed;
            function toFixed(digitCount) {
                if (Number(this) === 4 && digitCount === 1) {
                    throw new Error(message);
                }
                return formatNatively.call(this, digitCount);
            }
            addEventListener('click', () => Object.assign(Number.prototype, { toFixed }), {
                capture: true,
            });
        }, INJECTED_ERROR);
        await pressButton(page, /^Simple Colours/);
        await expect(page.getByText('Something went wrong')).toBeVisible();
    },
    'not-found': (_page, openPath) => openPath('/missing'),
};

for (const { id } of CHALLENGES) {
    SETUP_STATES[`setup-${id}-level-3`] = (_page, openPath) =>
        openPath(`/challenge/${id}`, { records: createSettingsRecord(id, { level: 3 }) });
}

for (const [name, label] of Object.entries(SHEET_LABELS)) {
    SETUP_STATES[`sheet-${name}`] = async (page, openPath) => {
        await openPath('/challenge/clock-numbers');
        await pressButton(page, label);
    };
}
