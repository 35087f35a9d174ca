import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createEntry } from '../builders';
import {
    advanceSeconds,
    killAndRelaunch,
    pressButton,
    readStoredEntries,
    renderApp,
} from '../render-app';
import { renderSession, stopSession } from '../session-actions';

it.each([
    [10, '0:10'],
    [14, '0:10'],
    [15, '0:15'],
    [44, '0:30'],
])('after a kill at %i running seconds, offers a Summary of %s', (seconds, expectedDuration) => {
    const services = renderSession();
    advanceSeconds(seconds);

    killAndRelaunch(services);

    expect(screen.getByTestId('summary-duration')).toHaveTextContent(expectedDuration);
});

it.each([
    ['running', () => {}, 15],
    ['paused', () => pressButton('Pause'), 19],
    ['resting', () => advanceSeconds(5), 20],
    ['on the Summary', stopSession, 19],
])('saves one entry after a kill while %s', (_state, enterState, expectedDurationSec) => {
    const services = renderSession('clock-numbers', { restSchedule: '20/20' });
    advanceSeconds(19);
    enterState();

    const relaunchedServices = killAndRelaunch(services);
    pressButton('Save');

    expect(readStoredEntries(relaunchedServices)).toMatchObject([
        { durationSec: expectedDurationSec },
    ]);
});

it('recovers the note that was typed on the Summary', () => {
    const services = renderSession();
    advanceSeconds(120);
    fireEvent.changeText(screen.getByTestId('note-input'), 'Wobbled at 7');

    killAndRelaunch(services);

    expect(screen.getByTestId('note-input')).toHaveDisplayValue('Wobbled at 7');
});

it.each([[['Save']], [['Discard', 'Discard session']]])(
    'offers nothing after %j',
    (buttonNames) => {
        const services = renderSession();
        advanceSeconds(120);
        buttonNames.forEach(pressButton);

        killAndRelaunch(services);

        expect(screen).toHavePathname('/');
    },
);

it('offers nothing after a kill at 9 running seconds', () => {
    const services = renderSession();
    advanceSeconds(9);

    killAndRelaunch(services);

    expect(screen).toHavePathname('/');
});

it('offers nothing after a Discard on a full disk, once the user has freed space', () => {
    const services = renderSession();
    advanceSeconds(120);
    services.keyValueStore.isDiskFull = true;
    pressButton('Discard');
    pressButton('Discard session');

    services.keyValueStore.isDiskFull = false;
    act(() => services.appLifecycle.emitForeground());
    killAndRelaunch(services);

    expect(screen).toHavePathname('/');
});

it('ignores a draft that is already in the log', () => {
    const entry = createEntry();

    renderApp({ entries: [entry], storedValues: { draftEntry: JSON.stringify(entry) } });

    expect(screen).toHavePathname('/');
});

it('offers the draft when a link launches the app', () => {
    renderApp({
        path: '/challenge/months',
        storedValues: { draftEntry: JSON.stringify(createEntry()) },
    });

    expect(screen).toHavePathname('/summary');
});

it('continues the exercise when the draft cannot be written', () => {
    renderSession().keyValueStore.isDiskFull = true;

    advanceSeconds(40);

    expect(screen.getByTestId('prompt-count')).toHaveTextContent('10');
});
