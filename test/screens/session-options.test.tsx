import { screen } from 'expo-router/testing-library';

import { advanceSeconds, pressButton, readStoredEntries } from '../render-app';
import { getPromptText, renderSession, stopSession } from '../session-actions';

function countDialShapes() {
    return screen.getByTestId('session-dial').findAll(({ type }) => /^RNSVG/.test(type)).length;
}

describe('Show the answer', () => {
    it.each([
        ['immediate', 0],
        ['halfway', 1.25],
    ])('with %s, names the target after %d of 2.5 s', (answerReveal, seconds) => {
        renderSession('clock-numbers', { answerReveal, intervalSec: 2.5 });

        advanceSeconds(seconds);

        expect(screen.getByTestId('session-dial')).toHaveAccessibleName(
            `Clock face. Target: ${getPromptText()}`,
        );
    });

    describe.each([
        ['clock-sums', 'halfway', 1.249],
        ['clock-sums', 'halfway', 2.5],
        ['clock-sums', 'never', 2.499],
        ['simple-colours', 'never', 2.499],
    ])('%s with %s, after %d s of 2.5 s prompts', (challengeId, answerReveal, seconds) => {
        beforeEach(() => {
            renderSession(challengeId, { answerReveal, intervalSec: 2.5 });
            advanceSeconds(seconds);
        });

        it('names no target', () => {
            expect(screen.getByTestId('session-dial')).toHaveAccessibleName('Clock face');
        });

        it('draws only the interval ring on top of the paused dial', () => {
            const runningShapeCount = countDialShapes();

            pressButton('Pause');

            // The ring is one group and one circle.
            expect(runningShapeCount - countDialShapes()).toBe(2);
        });
    });

    it('names a pair of colours in order', () => {
        const { promptPlayer } = renderSession('simple-colours', { level: 3 });
        const [first, , second] = promptPlayer.playedRequests
            .at(-1)
            .clipIds.map((id) => id.replace('en/col_', ''));

        expect(screen.getByTestId('session-dial')).toHaveAccessibleName(
            new RegExp(`^Clock face\\. Target: ${first}, then ${second}$`, 'i'),
        );
    });
});

it('stores the clock area and the answer setting in the entry', () => {
    const services = renderSession('opposites', { clockArea: 'left', answerReveal: 'never' });
    advanceSeconds(10);

    stopSession();
    pressButton('Save');

    expect(readStoredEntries(services)).toMatchObject([
        { clockArea: 'left', answerReveal: 'never' },
    ]);
});

describe('a rest', () => {
    function renderRest() {
        const services = renderSession('clock-numbers', { restSchedule: '20/20' });
        advanceSeconds(20);
        return services;
    }

    it('is announced by a title and a tone', () => {
        const { promptPlayer } = renderRest();

        expect(screen.getByText('Rest')).toBeOnTheScreen();
        expect(promptPlayer.getPlayedClipIds().at(-1)).toBe('tones/tone_rest');
    });

    it('is not active time', () => {
        renderRest();

        advanceSeconds(20 + 1);

        expect(screen.getByTestId('elapsed-time')).toHaveTextContent('0:21');
    });

    it('can be paused', () => {
        renderRest();

        pressButton('Pause');
        advanceSeconds(60);

        expect(screen.getByText('Paused')).toBeOnTheScreen();
    });
});
