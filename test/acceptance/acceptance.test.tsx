import { fireEvent, screen } from 'expo-router/testing-library';
import { parse } from 'papaparse';

import { createEntry } from '../builders';
import { swipeEntry } from '../entry-actions';
import {
    advanceSeconds,
    flushPromises,
    openTab,
    pressButton,
    readStoredEntries,
    renderApp,
    selectRadio,
} from '../render-app';
import { startSession, stopSession, typeAndBlur } from '../session-actions';

it('1. shows the empty state and zero totals on first launch', () => {
    renderApp();

    openTab('Activity');

    expect(screen.getByText('No sessions yet — start a challenge')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today: 0 steps, 0 minutes, 0 sessions')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 7 days: 0 steps, 0 minutes, 0 sessions')).toBeOnTheScreen();
    expect(screen.getByLabelText('All time: 0 steps, 0 minutes, 0 sessions')).toBeOnTheScreen();
});

it.each([
    ['Simple Colours', 0],
    ['Clock Numbers', 1],
])('2. gives %s setup %i Options button', (challengeName, expectedCount) => {
    renderApp();

    pressButton(challengeName);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Options' })).toHaveLength(expectedCount);
});

it('3. speaks German prompts and keeps the screen in English', () => {
    const { promptPlayer } = renderApp();
    pressButton('Clock Numbers');
    pressButton('Options');
    selectRadio('German');
    pressButton('Save');

    startSession();

    const clipId = promptPlayer.getPlayedClipIds().at(-1);
    expect(clipId).toMatch(/^de\/num_\d+$/);
    expect(screen.getByTestId('prompt-text')).toHaveTextContent(clipId.replace('de/num_', ''));
    expect(screen.getByText('Clock Numbers · Level 1')).toBeOnTheScreen();
});

it('4. counts 10 prompts in 20 active seconds at 2.0 s', () => {
    renderApp();
    pressButton('Clock Numbers');
    typeAndBlur('interval-input', '2.0');
    startSession();

    advanceSeconds(20);

    expect(screen.getByTestId('prompt-count')).toHaveTextContent('10');
});

it('5. excludes a pause of 30 seconds from the logged duration', () => {
    const services = renderApp();
    pressButton('Clock Numbers');
    startSession();
    advanceSeconds(8);

    pressButton('Pause');
    advanceSeconds(30);
    pressButton('Resume');
    advanceSeconds(3 + 12);
    stopSession();
    pressButton('Save');

    expect(readStoredEntries(services)).toMatchObject([{ durationSec: 20 }]);
});

it('6. logs 10 steps for 5 Clock Times prompts', () => {
    renderApp();
    pressButton('Clock Times');
    startSession();

    advanceSeconds(30);
    stopSession();
    pressButton('Save');
    openTab('Activity');
    fireEvent.press(screen.getByTestId('log-entry'));

    expect(screen.getByLabelText('10 steps')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 prompts')).toBeOnTheScreen();
});

it('7. runs and logs a full session with no network', () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
    renderApp();
    pressButton('Simple Colours');
    startSession();

    advanceSeconds(120);
    pressButton('Save');
    openTab('Activity');

    expect(screen.getByLabelText('Today: 30 steps, 2 minutes, 1 session')).toBeOnTheScreen();
    expect(fetchSpy).not.toHaveBeenCalled();
});

it('8. opens the composer with a CSV of a header and 3 rows', async () => {
    const { mailComposer } = renderApp({ entries: [createEntry(), createEntry(), createEntry()] });
    openTab('Activity');

    pressButton('Send log');
    await flushPromises();

    const [header, ...rows] = parse(mailComposer.messages[0].attachmentContent).data;
    expect(header.join()).toBe(
        'date,challenge,level,interval_sec,mode,duration_sec,steps,prompts,note',
    );
    expect(rows).toHaveLength(3);
});

it('9. does not offer to save a session of 5 seconds', () => {
    const { keyValueStore } = renderApp();
    pressButton('Clock Numbers');
    startSession();

    advanceSeconds(5);
    stopSession();

    expect(screen.getByText('Too short to log')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(keyValueStore.getAllKeys()).toEqual(['schemaVersion', 'settings:clock-numbers']);
});

it('10. updates the list and totals after a swipe-delete', () => {
    renderApp({ entries: [createEntry(), createEntry()] });
    openTab('Activity');

    swipeEntry(0);
    pressButton('Delete');
    pressButton('Delete entry');

    expect(screen.getAllByTestId('log-entry')).toHaveLength(1);
    expect(screen.getByLabelText('All time: 100 steps, 5 minutes, 1 session')).toBeOnTheScreen();
});

it('11. clamps an interval of 0.2 to 1.0 and shows a hint', () => {
    renderApp();
    pressButton('Clock Numbers');

    typeAndBlur('interval-input', '0.2');

    expect(screen.getByTestId('interval-input')).toHaveDisplayValue('1.0');
    expect(
        screen.getByText('The interval must be between 1.0 and 10.0 seconds.'),
    ).toBeOnTheScreen();
});
