import { fireEvent, screen } from 'expo-router/testing-library';

import { createStoredSettings } from '../builders';
import { killAndRelaunch, pressButton, renderApp, selectRadio } from '../render-app';
import {
    dragSlider,
    pressGuardedButton,
    renderSetup,
    startSession,
    typeAndBlur,
} from '../session-actions';

describe('typed values', () => {
    it.each([
        ['interval-input', '12', '10.0', 'The interval must be between 1.0 and 10.0 seconds.'],
        ['interval-input', '2.3', '2.5', 'The interval goes in steps of 0.5 seconds.'],
        ['interval-input', '', '4.0', 'Type a number between 1.0 and 10.0 seconds.'],
        ['duration-input', '90', '60', 'The length must be between 1 and 60 minutes.'],
        ['duration-input', '4.6', '5', 'The length goes in whole minutes.'],
        ['duration-input', 'ten', '2', 'Type a number between 1 and 60 minutes.'],
    ])('corrects %s from "%s" to %s with a hint', (testID, text, expectedText, expectedHint) => {
        renderSetup();

        typeAndBlur(testID, text);

        expect(screen.getByTestId(testID)).toHaveDisplayValue(expectedText);
        expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    });

    it('starts with a value that is still being edited', () => {
        renderSetup();
        fireEvent.changeText(screen.getByTestId('duration-input'), ' 7 ');

        startSession();

        expect(screen.getByText('of 7:00')).toBeOnTheScreen();
    });

    it('stays open when Start has to correct the value being edited', () => {
        renderSetup();
        fireEvent.changeText(screen.getByTestId('interval-input'), '0.2');

        pressButton('Start');

        expect(screen).toHavePathname('/challenge/clock-numbers');
    });

    it('stays open when the value being edited is too fast for speech', () => {
        renderSetup('clock-times', { level: 3 });
        fireEvent.changeText(screen.getByTestId('interval-input'), '1');

        pressButton('Start');

        expect(screen.getByText(/^Too fast to speak/)).toBeOnTheScreen();
    });

    it('stores a value that is still being edited on Back', () => {
        renderSetup();
        fireEvent.changeText(screen.getByTestId('interval-input'), '2.5');

        pressButton('Back');

        expect(screen.getByLabelText(/^Clock Numbers.*2.5 s/)).toBeOnTheScreen();
    });

    it('starts on the press after a correction', () => {
        renderSetup();
        fireEvent.changeText(screen.getByTestId('interval-input'), '0.2');
        pressButton('Start');

        pressButton('Start');

        expect(screen).toHavePathname('/session');
    });
});

it.each([
    ['Increase prompt interval', 'interval-input', '4.5'],
    ['Decrease prompt interval', 'interval-input', '3.5'],
    ['Increase session length', 'duration-input', '3'],
    ['Decrease session length', 'duration-input', '1'],
])('"%s" sets %s to %s', (buttonName, testID, expectedText) => {
    renderSetup();

    pressButton(buttonName);

    expect(screen.getByTestId(testID)).toHaveDisplayValue(expectedText);
});

it('sets the interval from the slider', () => {
    renderSetup();

    dragSlider(7.5);

    expect(screen.getByTestId('interval-input')).toHaveDisplayValue('7.5');
});

it.each([
    ['increment', '4.5 seconds'],
    ['decrement', '3.5 seconds'],
])('lets a screen reader %s the slider to %s', (actionName, expectedText) => {
    renderSetup();
    const slider = screen.getByRole('adjustable', { name: 'Prompt interval' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(slider).toHaveAccessibilityValue({ text: expectedText });
});

it('shows the safety advice', () => {
    renderSetup();

    expect(screen.getByText('Clear some space and keep a support nearby')).toBeOnTheScreen();
});

it.each([
    ['simple-colours', { level: 2 }, 'Uses 6 colours'],
    ['clock-numbers', { level: 2 }, 'All 12 numbers'],
    ['clock-numbers', { level: 2, clockArea: 'front' }, 'Uses 7 numbers'],
    ['clock-numbers', { level: 3 }, 'Two steps in each interval'],
    ['clock-times', { level: 2 }, 'Any time, with cross-over steps'],
    ['clock-times', { level: 3 }, 'Add minutes, with cross-over steps'],
])('captions the level of %s with %j as "%s"', (challengeId, changes, expectedCaption) => {
    renderSetup(challengeId, changes);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it('keeps changed settings across a relaunch', () => {
    const services = renderSetup();
    selectRadio('Level 3');
    typeAndBlur('interval-input', '2,5');

    killAndRelaunch(services);

    expect(screen.getByLabelText(/^Clock Numbers.*Level 3 · 2.5 s · 2 min$/)).toBeOnTheScreen();
});

it.each([
    ['Seated', 'Reach towards the number with the nearer hand, then sit tall again.'],
    [
        'Wheelchair',
        'Turn to face the number, roll out, then return. 12 stays where you first faced.',
    ],
])('gives the instruction of the %s mode', (modeName, expectedInstruction) => {
    renderSetup();

    selectRadio(modeName);

    expect(screen.getByText(expectedInstruction)).toBeOnTheScreen();
});

it('updates the worked example for the chosen level', () => {
    renderSetup();

    selectRadio('Level 3');

    expect(screen.getByLabelText('Clock face. Target: 2, then 7')).toBeOnTheScreen();
});

it.each([
    ['Clock area', 'Left half'],
    ['Show the answer', 'Never'],
    ['Time to get ready', '10 seconds'],
    ['Rest breaks', '1 min on, 30 s off'],
])('applies a choice of %s and closes its sheet', (label, choice) => {
    renderSetup();
    pressButton(label);

    selectRadio(choice);

    expect(screen.getByLabelText(`${label}, ${choice}`)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: choice })).toBeNull();
});

it('passes the mode on to a challenge that has no settings yet', () => {
    renderApp({ path: '/challenge/opposites' });
    selectRadio('Seated');

    pressButton('Back');
    pressButton('Months');

    expect(screen.getByRole('radio', { name: 'Seated' })).toBeChecked();
});

it('keeps the inherited settings that a challenge was started with', () => {
    renderApp({
        path: '/challenge/months',
        settings: [createStoredSettings('opposites', { mode: 'seated' })],
    });
    pressButton('Start');
    pressGuardedButton('Cancel');
    pressButton('Back');

    pressButton('Opposites');
    selectRadio('Standing');
    pressButton('Back');

    expect(screen.getByLabelText(/^Months.*Seated$/)).toBeOnTheScreen();
});

describe('when the settings cannot be written', () => {
    beforeEach(() => {
        renderSetup().keyValueStore.isDiskFull = true;
        selectRadio('Level 2');
    });

    it('shows a banner', () => {
        expect(screen.getByText('Could not save these settings')).toBeOnTheScreen();
    });

    it('starts with the changed settings', () => {
        startSession();

        expect(screen.getByText('Clock Numbers · Level 2')).toBeOnTheScreen();
    });
});

describe('when the interval is too short for speech', () => {
    const settings = { level: 3, intervalSec: 1 } as const;

    it('announces tones', () => {
        renderSetup('clock-times', settings);

        expect(screen.getByText(/^Too fast to speak/)).toBeOnTheScreen();
    });

    it('sets the fastest spoken interval in one tap', () => {
        renderSetup('clock-times', settings);

        pressButton('Slow to 2.0 seconds');

        expect(screen.getByTestId('interval-input')).toHaveDisplayValue('2.0');
        expect(screen.queryByText(/^Too fast to speak/)).toBeNull();
    });

    it('plays a tone for the prompt', () => {
        const { promptPlayer } = renderSetup('clock-times', settings);

        startSession();

        expect(promptPlayer.playedRequests.at(-1).clipIds).toEqual(['tones/tone_prompt']);
    });
});
