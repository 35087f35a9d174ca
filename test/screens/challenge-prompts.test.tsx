import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { NumberTarget } from '@/components/dial/number-face';

import { advanceSeconds, pressButton, readStoredEntries } from '../render-app';
import {
    getPromptText,
    pressGuardedButton,
    renderSession,
    renderSetup,
    stopSession,
} from '../session-actions';

/** The labels that the session's dial draws, by clock position. */
function getTargetLabels() {
    const targets = screen.getByTestId('session-dial').findAllByType(NumberTarget);
    return Object.fromEntries(targets.map(({ props }) => [props.position, props.label]));
}

describe('Clock Times', () => {
    it.each([
        ['standing', 'R', 'L'],
        ['seated', 'R', 'L'],
        ['wheelchair', '1st', '2nd'],
    ])('in %s mode labels the hour %s and the minute %s', (mode, hourLabel, minuteLabel) => {
        renderSession('clock-times', { mode });
        const [hour, minute] = getPromptText().split(':');

        expect(getTargetLabels()).toEqual({ [hour]: hourLabel, [minute / 5 || 12]: minuteLabel });
    });

    it.each([
        ['standing', 'Right foot, then left foot'],
        ['seated', 'Right hand, then left hand'],
        ['wheelchair', 'The hour, then the minute'],
    ])('in %s mode has the caption "%s"', (mode, expectedCaption) => {
        renderSession('clock-times', { mode });

        expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    });
});

describe('One Back', () => {
    it('asks the user to remember the first prompt', () => {
        renderSession('one-back');

        expect(screen.getByText('Remember this one')).toBeOnTheScreen();
    });

    it('counts its first prompt without a step', () => {
        const services = renderSession('one-back');
        advanceSeconds(15);

        stopSession();
        pressButton('Save');

        expect(readStoredEntries(services)).toMatchObject([{ prompts: 3, steps: 2 }]);
    });

    it('shows the target of the interrupted prompt in the resume countdown', () => {
        renderSession('one-back');
        const firstNumber = getPromptText();
        advanceSeconds(6);
        pressButton('Pause');

        pressGuardedButton('Resume');

        expect(screen.getByText(`Remember ${firstNumber}`)).toBeOnTheScreen();
    });

    it('shows the last spoken number during a rest', () => {
        renderSession('one-back', { restSchedule: '20/20' });
        advanceSeconds(19);
        const lastNumber = getPromptText();

        advanceSeconds(1);

        expect(screen.getByText(`Remember ${lastNumber}`)).toBeOnTheScreen();
    });
});

describe('a stay in Step or Stay', () => {
    /** Runs to the start of the second prompt, which is created when the countdown ends. */
    function renderStay({ intervalSec = 10, ...changes } = {}) {
        const services = renderSetup('step-or-stay', { intervalSec, ...changes });
        pressButton('Start');
        jest.spyOn(Math, 'random').mockReturnValueOnce(0);
        advanceSeconds(3 + intervalSec);
        return services;
    }

    it('counts one prompt and no step', () => {
        const services = renderStay();
        advanceSeconds(10);

        stopSession();
        pressButton('Save');

        expect(readStoredEntries(services)).toMatchObject([{ prompts: 2, steps: 1 }]);
    });

    it('shows Stay from its start', () => {
        renderStay();

        expect(screen.getByText('Stay')).toBeOnTheScreen();
    });

    it('has a red panel from its start', () => {
        renderStay();

        const redViews = screen.root.findAll(
            ({ type, props }) => type === 'View' && props.style?.backgroundColor === '#991b1b',
        );

        expect(redViews).toHaveLength(1);
    });

    it('plays tone_stay in place of tone_prompt when prompts are tones', () => {
        const { promptPlayer } = renderStay({ level: 3, intervalSec: 1 });

        expect(promptPlayer.getPlayedClipIds().slice(-2)).toEqual([
            'tones/tone_prompt',
            'tones/tone_stay',
        ]);
    });

    it('is announced to the screen reader with the sound off', () => {
        renderStay({ volume: 0 });

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            `Stay. ${getPromptText()}`,
        );
    });
});
