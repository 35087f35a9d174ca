import { createEntry, createStoredSettings } from '@test/builders';
import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import version1Records from '@test/fixtures/storage-version-1.json';

import { readDraft, readLog, removeEntry } from './log-repository';
import { readAllSettings, readPreferences } from './settings-repository';

function createStore(records: Record<string, unknown>) {
    return createFakeKeyValueStore(
        Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
    );
}

describe('data stored in format version 1', () => {
    it.each([
        ['entry:3f0c6c1e-5b0a-4a52-9d0e-6f2f8f6f1a01', (store) => readLog(store).entries[0]],
        ['draftEntry', readDraft],
        ['settings:clock-times', (store) => readAllSettings(store)[0]],
        ['preferences', readPreferences],
    ])('parses %s unchanged', (key, readValue) => {
        expect(readValue(createStore(version1Records))).toEqual(version1Records[key]);
    });
});

describe('a record without the optional fields', () => {
    it('opens as an entry with defaults', () => {
        const entry = createEntry({ id: 'a', clockArea: undefined, answerReveal: undefined });

        const { entries } = readLog(createStore({ 'entry:a': entry }));

        expect(entries).toMatchObject([
            { steps: 100, clockArea: 'whole', answerReveal: 'immediate' },
        ]);
    });

    it('opens as settings with defaults', () => {
        const settings = createStoredSettings('opposites', {
            level: 2,
            clockArea: undefined,
            answerReveal: undefined,
            countdownSec: undefined,
            restSchedule: undefined,
        });

        expect(readAllSettings(createStore({ 'settings:opposites': settings }))).toMatchObject([
            {
                level: 2,
                clockArea: 'whole',
                answerReveal: 'immediate',
                countdownSec: 3,
                restSchedule: 'none',
            },
        ]);
    });

    it('opens as preferences with defaults', () => {
        expect(readPreferences(createStore({ preferences: { playsInSilentMode: true } }))).toEqual({
            appearance: 'system',
            isVibrationEnabled: true,
            playsInSilentMode: true,
        });
    });
});

it.each([
    { steps: -1 },
    { steps: '100' },
    { level: 4 },
    { challengeId: 'unknown' },
    { startedAt: '2027-02-30T09:00:00+00:00' },
    { id: 'another-id' },
])('counts an entry with %j as unreadable', (changes) => {
    const store = createStore({ 'entry:a': createEntry({ id: 'a', ...changes }) });

    expect(readLog(store)).toEqual({ entries: [], unreadableCount: 1 });
});

it.each([{ intervalSec: 0 }, { intervalSec: 2.3 }, { durationMin: 61 }, { language: 'xx' }])(
    'skips settings with %j',
    (changes) => {
        const store = createStore({ 'settings:months': createStoredSettings('months', changes) });

        expect(readAllSettings(store)).toEqual([]);
    },
);

it('sorts entries by instant, not by their local time', () => {
    const store = createStore({
        'entry:auckland': createEntry({ id: 'auckland', startedAt: '2027-03-27T08:00:00+13:00' }),
        'entry:pacific': createEntry({ id: 'pacific', startedAt: '2027-03-26T20:00:00-07:00' }),
    });

    expect(readLog(store).entries.map(({ id }) => id)).toEqual(['pacific', 'auckland']);
});

it('removes a leftover draft together with its entry', () => {
    const entry = createEntry({ id: 'a' });
    const store = createStore({ 'entry:a': entry, draftEntry: entry });

    removeEntry(store, 'a');

    expect(store.getAllKeys()).toEqual([]);
});
