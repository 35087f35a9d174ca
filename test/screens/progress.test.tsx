import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { LEVELS, MODES } from '@/domain/settings';

import { createEntry } from '../builders';
import { advanceSeconds, pressButton, renderApp } from '../render-app';

const ENTRIES = [
    createEntry({ startedAt: '2027-03-26T09:12:00+11:00', durationSec: 90, intervalSec: 3 }),
    createEntry({ startedAt: '2027-03-22T09:00:00+11:00', durationSec: 90 }),
    createEntry({ startedAt: '2027-03-21T09:00:00+11:00', durationSec: 720 }),
    createEntry({ startedAt: '2027-02-02T09:00:00+11:00', durationSec: 20, intervalSec: 4 }),
];

function renderProgress(entries = ENTRIES) {
    return renderApp({ path: '/progress', entries });
}

describe('navigation', () => {
    it('opens from Activity', () => {
        renderApp({ path: '/activity', entries: ENTRIES });

        pressButton(/^Your progress/);

        expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
    });

    it('returns to Activity on Back', () => {
        renderApp({ path: '/activity', entries: ENTRIES });
        pressButton(/^Your progress/);

        pressButton('Back');

        expect(screen).toHavePathname('/activity');
    });

    it('shows an empty state when a link opens it with no entries', () => {
        renderProgress([]);

        expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
    });

    it('leads from the empty state to Challenges', () => {
        renderProgress([]);

        pressButton('Go to Challenges');

        expect(screen).toHavePathname('/');
    });
});

describe('weekly minutes', () => {
    const initialWindow = Dimensions.get('window');

    function renderChart({ width, fontScale }) {
        Dimensions.set({ window: { ...initialWindow, fontScale } });
        renderProgress();
        const bars = screen.getByTestId('week-bars', { includeHiddenElements: true });
        fireEvent(bars, 'layout', { nativeEvent: { layout: { width } } });
        return bars;
    }

    afterEach(() => {
        screen.unmount();
        Dimensions.set({ window: initialWindow });
    });

    it('gives screen readers the minutes of every week', () => {
        renderProgress();

        expect(screen.getByRole('img', { name: /^Minutes/ })).toHaveAccessibleName(
            'Minutes in each week, from its Monday. 1 Feb: <1. 8 Feb: 0. 15 Feb: 0. 22 Feb: 0. ' +
                '1 Mar: 0. 8 Mar: 0. 15 Mar: 12. This week: 3.',
        );
    });

    it('labels each bar with its minutes', () => {
        const bars = renderChart({ width: 326, fontScale: 1 });

        const labels = within(bars).getAllByText(/\d/, { includeHiddenElements: true });
        expect(labels.map((label) => label.props.children).join(' ')).toBe('<1 0 0 0 0 0 12 3');
    });

    it.each([
        ['the text is enlarged', { width: 326, fontScale: 2 }],
        ['the labels are wider than their columns', { width: 150, fontScale: 1 }],
    ])('lists the weeks under the chart when %s', (_condition, layout) => {
        renderChart(layout);

        expect(screen.getByText('15 Mar')).toBeOnTheScreen();
    });

    it('gives the date of the last session after a gap of several months', () => {
        renderProgress([createEntry({ startedAt: '2026-09-30T09:00:00+10:00' })]);

        expect(screen.getByText(/last session was on Wednesday 30 September 2026/)).toBeVisible();
    });
});

describe('calendar', () => {
    it('marks the active days of this month', () => {
        renderProgress();

        const activeDays = screen.getAllByRole('img', { name: /, active$/ });
        expect(activeDays.map((day) => day.props['aria-label'])).toEqual([
            'Sunday 21 March, active',
            'Monday 22 March, active',
            'Today, active',
        ]);
    });

    it('counts the active days of this month', () => {
        renderProgress();

        expect(screen.getByText('3 active days')).toBeOnTheScreen();
    });

    it('omits the days of adjacent months', () => {
        renderProgress();

        expect(screen.getAllByRole('img', { name: /, (active|no session)$/ })).toHaveLength(31);
    });

    it('shows the previous month', () => {
        renderProgress();

        pressButton('Previous month');

        expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
        expect(screen.getByLabelText('Tuesday 2 February, active')).toBeOnTheScreen();
    });

    it('returns to this month', () => {
        renderProgress();
        pressButton('Previous month');

        pressButton('Next month');

        expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
    });

    it('announces a change of month', () => {
        renderProgress();

        pressButton('Previous month');

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            'February 2027. 1 active day',
        );
    });

    it('stops at the month of the first entry', () => {
        renderProgress();

        pressButton('Previous month');

        expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    });

    it('stops at this month', () => {
        renderProgress();

        expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
    });

    it('moves to the new month at midnight', () => {
        renderApp({ path: '/progress', entries: ENTRIES, now: '2027-03-31T23:59:30' });

        advanceSeconds(60);

        expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
    });
});

describe('speed setting', () => {
    const nineCombinations = LEVELS.flatMap((level) =>
        MODES.map((mode) => createEntry({ level, mode })),
    );

    it.each([
        ['at first 4.0 seconds', ENTRIES],
        ['same as first', [createEntry(), createEntry()]],
        ['first time', [createEntry()]],
    ])('shows "%s" beside the latest setting', (comparison, entries) => {
        renderProgress(entries);

        expect(
            screen.getByLabelText(`Clock Numbers, Level 2, Standing, 3.0 seconds, ${comparison}`),
        ).toBeOnTheScreen();
    });

    it('shows at most eight rows at first', () => {
        renderProgress(nineCombinations);

        expect(screen.getAllByLabelText(/first time$/)).toHaveLength(8);
    });

    it('replaces Show more with the remaining rows', () => {
        renderProgress(nineCombinations);

        pressButton('Show more');

        expect(screen.getAllByLabelText(/first time$/)).toHaveLength(9);
        expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
    });
});
