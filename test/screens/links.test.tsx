import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceSeconds, pressButton, renderApp } from '../render-app';
import { renderSession, stopSession } from '../session-actions';

it.each(['/missing', '/challenge/missing', '/challenge/simple-colours/options', '/entry/missing'])(
    'shows the not-found screen for %s',
    (path) => {
        renderApp({ path });

        expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
    },
);

it('leads from the not-found screen to Challenges', () => {
    renderApp({ path: '/missing' });

    pressButton('Go to Challenges');

    expect(screen).toHavePathname('/');
});

it.each(['/session', '/summary'])('redirects %s to Challenges when there is no session', (path) => {
    renderApp({ path });

    expect(screen).toHavePathname('/');
});

describe('Start on a Setup that a link opened', () => {
    function startFromLink() {
        act(() => router.push('/challenge/months'));
        pressButton('Start');
    }

    it('returns to a session in progress', () => {
        renderSession();
        advanceSeconds(12);
        pressButton('Pause');

        startFromLink();

        expect(screen.getByTestId('elapsed-time')).toHaveTextContent('0:12');
    });

    it('returns to an unsaved Summary', () => {
        renderSession();
        advanceSeconds(12);
        stopSession();

        startFromLink();

        expect(screen.getByTestId('summary-duration')).toHaveTextContent('0:12');
    });
});
