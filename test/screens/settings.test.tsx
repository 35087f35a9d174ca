import { act, fireEvent, screen } from 'expo-router/testing-library';

import { killAndRelaunch, openTab, pressButton, renderApp, selectRadio } from '../render-app';
import { renderSetup, startSession } from '../session-actions';

const SAVE_FAILED_MESSAGE = 'Could not save — free some space and try again';
const SOUND_OFF_MESSAGE = 'Sound is off — prompts are shown on screen only';

function openSettings() {
    openTab('Help');
    pressButton('Settings');
}

function renderSettings() {
    const services = renderApp();
    openSettings();
    return services;
}

function toggleSwitch(name: string) {
    fireEvent.press(screen.getByRole('switch', { name }));
}

function leaveSettingsAndStartSession() {
    pressButton('Back');
    openTab('Challenges');
    pressButton('Clock Numbers');
    startSession();
}

describe('storage', () => {
    it.each([
        ['radio', 'System', true],
        ['switch', 'Vibration', true],
        ['switch', 'Play sound in silent mode', false],
    ])('starts the %s "%s" with checked = %s', (role, name, checked) => {
        renderSettings();

        expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
    });

    it.each([
        ['radio', 'Light', { appearance: 'light' }],
        ['radio', 'Dark', { appearance: 'dark' }],
        ['switch', 'Vibration', { isVibrationEnabled: false }],
        ['switch', 'Play sound in silent mode', { playsInSilentMode: true }],
    ])('stores a press on the %s "%s" as %j', (role, name, expected) => {
        const { keyValueStore } = renderSettings();

        fireEvent.press(screen.getByRole(role, { name }));

        expect(JSON.parse(keyValueStore.getString('preferences'))).toMatchObject(expected);
    });

    it.each([
        ['radio', 'Dark', true],
        ['switch', 'Vibration', false],
        ['switch', 'Play sound in silent mode', true],
    ])('keeps a change to the %s "%s" after a relaunch', (role, name, checked) => {
        const services = renderSettings();
        fireEvent.press(screen.getByRole(role, { name }));

        killAndRelaunch(services);
        openSettings();

        expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
    });
});

describe('vibration', () => {
    it('vibrates at the first prompt by default', () => {
        const { haptics } = renderSettings();

        leaveSettingsAndStartSession();

        expect(haptics.playImpact).toHaveBeenCalledTimes(1);
    });

    it('vibrates neither at a prompt nor on Pause when it is off', () => {
        const { haptics } = renderSettings();
        toggleSwitch('Vibration');

        leaveSettingsAndStartSession();
        pressButton('Pause');

        expect(haptics.playImpact).not.toHaveBeenCalled();
    });
});

describe('silent mode', () => {
    it('plays nothing by default', () => {
        const { muteMonitor, promptPlayer } = renderSettings();
        act(() => muteMonitor.setStatus({ isSilentMode: true }));

        leaveSettingsAndStartSession();

        expect(promptPlayer.getPlayedClipIds()).toEqual([]);
        expect(screen.getByText(SOUND_OFF_MESSAGE)).toBeOnTheScreen();
    });

    it('speaks the prompt when "Play sound in silent mode" is on', () => {
        const { muteMonitor, promptPlayer } = renderSettings();
        act(() => muteMonitor.setStatus({ isSilentMode: true }));
        toggleSwitch('Play sound in silent mode');

        leaveSettingsAndStartSession();

        expect(promptPlayer.getPlayedClipIds().at(-1)).toMatch(/^en\/num_\d+$/);
        expect(screen.queryByText(SOUND_OFF_MESSAGE)).toBeNull();
    });

    it('shows the switch as on after "Play sound anyway" on Setup', () => {
        const { muteMonitor } = renderSetup();
        act(() => muteMonitor.setStatus({ isSilentMode: true }));

        pressButton('Play sound anyway');
        pressButton('Back');
        openSettings();

        expect(screen.getByRole('switch', { name: 'Play sound in silent mode' })).toBeChecked();
    });
});

describe('full disk', () => {
    it('shows a banner when a change is not stored', () => {
        const { keyValueStore } = renderSettings();
        keyValueStore.isDiskFull = true;

        selectRadio('Dark');

        expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    it('applies the unstored change to a session', () => {
        const { keyValueStore, haptics } = renderSettings();
        keyValueStore.isDiskFull = true;
        toggleSwitch('Vibration');

        leaveSettingsAndStartSession();

        expect(haptics.playImpact).not.toHaveBeenCalled();
    });

    it('removes the banner when a later change is stored', () => {
        const { keyValueStore } = renderSettings();
        keyValueStore.isDiskFull = true;
        selectRadio('Dark');
        keyValueStore.isDiskFull = false;

        selectRadio('Light');

        expect(screen.queryByText(SAVE_FAILED_MESSAGE)).toBeNull();
    });
});
