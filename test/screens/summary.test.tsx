import { fireEvent, screen } from 'expo-router/testing-library';
import times from 'lodash/times';

import { createEntry } from '../builders';
import {
    advanceSeconds,
    openTab,
    pressButton,
    pressButtonTwice,
    readStoredEntries,
    renderApp,
} from '../render-app';
import { pressSystemBack, renderSession, startSession, stopSession } from '../session-actions';

function renderSummary(activeSec = 20) {
    const services = renderSession('opposites', { level: 2, intervalSec: 2.5 });
    advanceSeconds(activeSec);
    stopSession();
    return services;
}

it('shows the steps, duration, challenge, level and interval', () => {
    renderSummary();

    expect(screen.getByTestId('summary-steps')).toHaveTextContent('8');
    expect(screen.getByTestId('summary-duration')).toHaveTextContent('0:20');
    expect(screen.getByText('Opposites')).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
    expect(screen.getByText('2.5 seconds')).toBeOnTheScreen();
});

describe('Save', () => {
    it('stores the entry with its note', () => {
        const services = renderSummary();
        fireEvent.changeText(screen.getByTestId('note-input'), 'Wobbled at 7');

        pressButton('Save');

        expect(readStoredEntries(services)).toMatchObject([
            {
                challengeId: 'opposites',
                startedAt: expect.stringMatching(/^2027-03-26T09:41:00[+-]\d\d:\d\d$/),
                durationSec: 20,
                steps: 8,
                prompts: 8,
                level: 2,
                intervalSec: 2.5,
                mode: 'standing',
                note: 'Wobbled at 7',
            },
        ]);
    });

    it('returns to Challenges', () => {
        renderSummary();

        pressButton('Save');

        expect(screen).toHavePathname('/');
    });

    it('adds one entry on a double tap', () => {
        renderSummary();

        pressButtonTwice('Save');
        openTab('Activity');

        expect(screen.getByLabelText('All time: 8 steps, <1 minute, 1 session')).toBeOnTheScreen();
    });

    it('writes one key to a log of 10,000 entries', () => {
        const { keyValueStore } = renderApp({
            path: '/challenge/opposites',
            entries: times(10_000, () => createEntry()),
        });
        startSession();
        advanceSeconds(10);
        stopSession();
        keyValueStore.writtenKeys.length = 0;

        pressButton('Save');

        expect(keyValueStore.writtenKeys).toEqual([expect.stringMatching(/^entry:/)]);
    });
});

describe('on a full disk', () => {
    function failSave() {
        const services = renderSummary();
        services.keyValueStore.isDiskFull = true;
        pressButton('Save');
        return services;
    }

    it('keeps the figures and shows the error', () => {
        failSave();

        expect(
            screen.getByText('Could not save — free some space and try again'),
        ).toBeOnTheScreen();
        expect(screen.getByTestId('summary-steps')).toHaveTextContent('8');
    });

    it('saves on Retry once there is space', () => {
        const services = failSave();
        services.keyValueStore.isDiskFull = false;

        pressButton('Retry');

        expect(readStoredEntries(services)).toHaveLength(1);
    });
});

describe('Discard', () => {
    it('returns to Challenges with no entry after confirmation', () => {
        const services = renderSummary();

        pressButton('Discard');
        pressButton('Discard session');

        expect(screen).toHavePathname('/');
        expect(readStoredEntries(services)).toEqual([]);
    });

    it('keeps the Summary when cancelled', () => {
        renderSummary();

        pressButton('Discard');
        pressButton('Cancel');

        expect(screen).toHavePathname('/summary');
    });

    it('is offered on system Back', () => {
        renderSummary();

        pressSystemBack();

        expect(screen.getByText('Discard this session?')).toBeOnTheScreen();
    });
});

it.each([
    ['Done', '/'],
    ['Try again', '/challenge/opposites'],
])('leaves a session that is too short by %s for %s', (buttonName, expectedPath) => {
    renderSummary(9.9);

    pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
});

it('runs and saves a session after Try again', () => {
    const services = renderSummary(5);
    pressButton('Try again');

    startSession();
    advanceSeconds(10);
    stopSession();
    pressButton('Save');

    expect(readStoredEntries(services)).toMatchObject([{ durationSec: 10 }]);
});
