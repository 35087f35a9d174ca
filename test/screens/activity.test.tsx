import { act, fireEvent, screen } from 'expo-router/testing-library';
import times from 'lodash/times';

import { createEntry } from '../builders';
import { swipeEntry } from '../entry-actions';
import { advanceSeconds, pressButton, readStoredEntries, renderApp } from '../render-app';

const path = '/activity';

it('leads from the empty state to Challenges', () => {
    renderApp({ path });

    pressButton('Go to Challenges');

    expect(screen).toHavePathname('/');
});

it('lists entries newest first under day headings', () => {
    const startTimes = [
        '2026-12-31T23:59:00-08:00',
        '2027-03-26T07:05:00+00:00',
        '2027-03-20T13:30:00+00:00',
        '2027-03-26T09:12:00+00:00',
        '2027-03-25T00:01:00+13:00',
    ];

    renderApp({ path, entries: startTimes.map((startedAt) => createEntry({ startedAt })) });

    expect(screen.root).toHaveTextContent(
        /Today.*9:12 am.*7:05 am.*Yesterday.*12:01 am.*Saturday 20 March.*1:30 pm.*Thursday 31 December 2026.*11:59 pm/,
    );
});

describe('the totals for today', () => {
    it('return to 0 at midnight', () => {
        renderApp({ path, now: '2027-03-26T23:59:00', entries: [createEntry()] });

        advanceSeconds(60);

        expect(screen.getByLabelText('Today: 0 steps, 0 minutes, 0 sessions')).toBeOnTheScreen();
    });

    it('return to 0 on a return to the foreground the next day', () => {
        const { appLifecycle } = renderApp({ path, entries: [createEntry()] });
        jest.setSystemTime(new Date('2027-03-27T08:00:00'));

        act(() => appLifecycle.emitForeground());

        expect(screen.getByLabelText('Today: 0 steps, 0 minutes, 0 sessions')).toBeOnTheScreen();
    });
});

describe('with one corrupt record among 100', () => {
    function renderCorruptLog() {
        return renderApp({
            path,
            entries: times(99, () => createEntry()),
            storedValues: { 'entry:corrupt': '{"id":"corr' },
        });
    }

    it('shows 99 sessions', () => {
        renderCorruptLog();

        expect(screen.getByLabelText(/^All time: .* 99 sessions$/)).toBeOnTheScreen();
    });

    it('says that one could not be read', () => {
        renderCorruptLog();

        expect(screen.getByText('1 session could not be read')).toBeOnTheScreen();
    });

    it('erases none', () => {
        const { keyValueStore } = renderCorruptLog();

        expect(keyValueStore.getAllKeys().filter((key) => key.startsWith('entry:'))).toHaveLength(
            100,
        );
    });
});

describe('deleting an entry', () => {
    it('removes the swiped entry and no other', () => {
        const services = renderApp({
            path,
            entries: [
                createEntry({ id: 'newer', startedAt: '2027-03-26T09:00:00Z' }),
                createEntry({ id: 'older', startedAt: '2027-03-26T08:00:00Z' }),
            ],
        });
        swipeEntry(1);

        pressButton('Delete');
        pressButton('Delete entry');

        expect(readStoredEntries(services)).toMatchObject([{ id: 'newer' }]);
    });

    it('keeps the entry when cancelled', () => {
        const services = renderApp({ path, entries: [createEntry()] });
        swipeEntry(0);

        pressButton('Delete');
        pressButton('Cancel');

        expect(readStoredEntries(services)).toHaveLength(1);
    });

    it('is available as an accessibility action', () => {
        renderApp({ path, entries: [createEntry()] });

        fireEvent(screen.getByTestId('log-entry'), 'accessibilityAction', {
            nativeEvent: { actionName: 'delete' },
        });

        expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
    });

    it('shows an error and keeps the row on a full disk', () => {
        renderApp({ path, entries: [createEntry()] }).keyValueStore.isDiskFull = true;
        swipeEntry(0);

        pressButton('Delete');
        pressButton('Delete entry');

        expect(
            screen.getByText('Could not delete — free some space and try again'),
        ).toBeOnTheScreen();
        expect(screen.getByTestId('log-entry')).toBeOnTheScreen();
    });
});
