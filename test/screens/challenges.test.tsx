import { act, screen } from 'expo-router/testing-library';

import { createEntry, createStoredSettings } from '../builders';
import { advanceSeconds, pressButton, pressButtonTwice, renderApp } from '../render-app';
import { pressGuardedButton } from '../session-actions';

it('shows the name, description and default settings on a card', () => {
    renderApp();

    expect(
        screen.getByLabelText('Clock Times. Tell the time with your feet. Level 1 · 6.0 s · 2 min'),
    ).toBeOnTheScreen();
});

it('adds each setting that is not the default to the card', () => {
    const changes = { mode: 'seated', language: 'nl', clockArea: 'front', restSchedule: '20/20' };

    renderApp({ settings: [createStoredSettings('opposites', changes)] });

    expect(
        screen.getByText(
            'Level 1 · 5.0 s · 2 min · Seated · Dutch · Front half · 20 s on, 20 s off',
        ),
    ).toBeOnTheScreen();
});

it('falls back to the defaults for corrupt settings', () => {
    renderApp({ storedValues: { 'settings:clock-times': '{"intervalSec":' } });

    expect(screen.getByLabelText(/^Clock Times.*Level 1 · 6.0 s · 2 min$/)).toBeOnTheScreen();
});

it('marks the active days of this week, Monday first', () => {
    const dates = ['2027-03-21', '2027-03-22', '2027-03-25'];

    renderApp({ entries: dates.map((date) => createEntry({ startedAt: `${date}T09:00:00Z` })) });

    expect(screen.getAllByRole('img').map((day) => day.props['aria-label'])).toEqual([
        'Monday 22 March, active',
        'Tuesday 23 March, no session',
        'Wednesday 24 March, no session',
        'Thursday 25 March, active',
        'Today, no session',
        'Saturday 27 March, no session',
        'Sunday 28 March, no session',
    ]);
});

it('invites a user with an empty log to picture the clock', () => {
    renderApp();

    pressButton('Picture the clock');

    expect(screen).toHavePathname('/article/clock');
});

describe('Go again', () => {
    const entries = [
        createEntry({ challengeId: 'clock-sums', startedAt: '2027-03-25T09:00:00Z' }),
        createEntry({ challengeId: 'opposites', startedAt: '2027-03-24T09:00:00Z' }),
    ];

    it('reaches the countdown of the last logged challenge in one tap', () => {
        renderApp({ entries, settings: [createStoredSettings('clock-sums', { level: 3 })] });

        pressButton('Go again');

        expect(screen.getByText('Get ready')).toBeOnTheScreen();
        expect(screen.getByText('Clock Sums · Level 3')).toBeOnTheScreen();
    });

    it('starts one session on a double tap', () => {
        const { promptPlayer } = renderApp({ entries });

        pressButtonTwice('Go again');
        advanceSeconds(2);

        expect(promptPlayer.getPlayedClipIds()).toHaveLength(3);
    });

    it('opens Setup when its countdown is cancelled', () => {
        renderApp({ entries });
        pressButton('Go again');

        pressGuardedButton('Cancel');

        expect(screen).toHavePathname('/challenge/clock-sums');
    });

    it('opens Setup when the sound is off', () => {
        const { muteMonitor } = renderApp({ entries });
        act(() => muteMonitor.setStatus({ isSilentMode: true }));

        pressButton('Go again');

        expect(screen).toHavePathname('/challenge/clock-sums');
    });

    it('opens Setup when the prompts would be tones', () => {
        renderApp({
            entries,
            settings: [createStoredSettings('clock-sums', { level: 3, intervalSec: 1 })],
        });

        pressButton('Go again');

        expect(screen).toHavePathname('/challenge/clock-sums');
    });
});
