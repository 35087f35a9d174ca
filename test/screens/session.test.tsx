import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceSeconds, pressButton } from '../render-app';
import {
    pressGuardedButton,
    pressSystemBack,
    renderSession,
    renderSetup,
    stopSession,
} from '../session-actions';

let mockWakeLockCount = 0;

// Like the real hook, the mock holds its lock from mount to unmount.
jest.mock('expo-keep-awake', () => ({
    useKeepAwake: () =>
        jest.requireActual('react').useEffect(() => {
            mockWakeLockCount += 1;
            return () => void (mockWakeLockCount -= 1);
        }, []),
}));

describe('the countdown', () => {
    it.each([
        ['standing', 'Stand in the centre, facing 12'],
        ['seated', 'Sit tall, facing 12'],
        ['wheelchair', 'Roll to the centre, facing 12'],
    ])('gives the start position of the %s mode', (mode, expectedText) => {
        renderSetup('clock-numbers', { mode });

        pressButton('Start');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        [0, '10', 0],
        [6, '4', 0],
        [7, '3', 1],
        [9, '1', 3],
    ])(
        'after %i of 10 seconds shows %s and has played %i beeps',
        (seconds, expectedText, beepCount) => {
            const { promptPlayer } = renderSetup('clock-numbers', { countdownSec: 10 });
            pressButton('Start');

            advanceSeconds(seconds);

            expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
            expect(promptPlayer.getPlayedClipIds()).toEqual(
                Array(beepCount).fill('tones/tone_countdown'),
            );
        },
    );

    it('returns to Setup on Cancel', () => {
        renderSetup();
        pressButton('Start');

        pressGuardedButton('Cancel');

        expect(screen).toHavePathname('/challenge/clock-numbers');
    });

    it('returns to Paused on Cancel after Resume', () => {
        renderSession();
        pressButton('Pause');
        pressGuardedButton('Resume');

        pressGuardedButton('Cancel');

        expect(screen.getByText('Paused')).toBeOnTheScreen();
    });

    it('ignores Cancel in its first 500 ms', () => {
        renderSetup();
        pressButton('Start');
        advanceSeconds(0.499);

        pressButton('Cancel');

        expect(screen.getByText('Get ready')).toBeOnTheScreen();
    });
});

describe('pausing', () => {
    it('stops the voice at once', () => {
        const { promptPlayer } = renderSession();

        pressButton('Pause');

        expect(promptPlayer.isActive).toBe(false);
    });

    it.each(['prompt-text', 'session-dial'])('follows a tap on %s', (testID) => {
        renderSession();

        fireEvent.press(screen.getByTestId(testID));

        expect(screen.getByText('Paused')).toBeOnTheScreen();
    });

    it.each([
        ['the countdown', 1],
        ['a prompt', 5],
    ])('follows an interruption during %s, and stays paused on return', (_phase, seconds) => {
        const { appLifecycle } = renderSetup();
        pressButton('Start');
        advanceSeconds(seconds);

        act(() => appLifecycle.emitInterruption());
        act(() => appLifecycle.emitForeground());
        advanceSeconds(10);

        expect(screen.getByText('Paused')).toBeOnTheScreen();
    });

    it('speaks the interrupted prompt again after Resume', () => {
        const { promptPlayer } = renderSession();
        const interruptedRequest = promptPlayer.playedRequests.at(-1);
        pressButton('Pause');

        pressGuardedButton('Resume');
        advanceSeconds(3);

        expect(promptPlayer.playedRequests.slice(7)).toEqual([interruptedRequest]);
    });

    it.each([
        ['Resume', 'Pause'],
        ['Keep going', 'Stop'],
    ])('ignores %s in the first 500 ms after %s', (guardedName, firstName) => {
        renderSession();
        pressButton(firstName);
        advanceSeconds(0.499);

        pressButton(guardedName);

        expect(screen.getByText('Paused')).toBeOnTheScreen();
    });
});

describe('stopping', () => {
    it('shows the figures that the Summary will have', () => {
        renderSession();
        advanceSeconds(14);

        pressButton('Stop');
        advanceSeconds(30);

        expect(screen.getByText(/^You have done 4 steps in 0:14\./)).toBeOnTheScreen();
    });

    it('asks for confirmation on system Back', () => {
        renderSession();

        pressSystemBack();

        expect(screen.getByText('Stop now?')).toBeOnTheScreen();
    });

    it('resumes on Keep going', () => {
        renderSession();
        pressButton('Stop');

        pressGuardedButton('Keep going');
        advanceSeconds(3 + 2);

        expect(screen.getByTestId('elapsed-time')).toHaveTextContent('0:02');
    });
});

it('keeps the screen awake', () => {
    renderSession();

    expect(mockWakeLockCount).toBe(1);
});

it('lets the screen sleep on the Summary', () => {
    renderSession();

    stopSession();

    expect(mockWakeLockCount).toBe(0);
});

it('vibrates for each prompt, Pause and Resume', () => {
    const { haptics } = renderSession();

    advanceSeconds(4);
    pressButton('Pause');
    pressGuardedButton('Resume');

    expect(haptics.playImpact).toHaveBeenCalledTimes(4);
});

it('preloads the prompt that plays next', () => {
    const { promptPlayer } = renderSession();
    const { preloadedRequest } = promptPlayer;

    advanceSeconds(4);

    expect(promptPlayer.playedRequests.at(-1)).toEqual(preloadedRequest);
});

it('opens the Summary with a finish tone when the time is up', () => {
    const { promptPlayer } = renderSession('clock-numbers', { durationMin: 1 });

    advanceSeconds(60);

    expect(screen).toHavePathname('/summary');
    expect(promptPlayer.getPlayedClipIds().at(-1)).toBe('tones/tone_finish');
});
