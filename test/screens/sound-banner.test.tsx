import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceSeconds, killAndRelaunch, pressButton } from '../render-app';
import { renderSession, renderSetup, startSession } from '../session-actions';

const BANNER_TEXT = 'Sound is off — prompts are shown on screen only';

describe.each([
    ['silent mode', { isSilentMode: true }, 100, 'Play sound anyway'],
    ['media volume 0', { isMediaVolumeZero: true }, 100, 'Turn up your phone’s volume.'],
    ['challenge volume 0', {}, 0, 'Turn up the volume in Audio options.'],
])('with %s', (_cause, muteStatus, volume, expectedRemedy) => {
    function renderMutedSetup() {
        const services = renderSetup('clock-numbers', { volume });
        act(() => services.muteMonitor.setStatus(muteStatus));
        return services;
    }

    it('shows the banner and its remedy on Setup', () => {
        renderMutedSetup();

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
        expect(screen.getByText(expectedRemedy)).toBeOnTheScreen();
    });

    it('continues the session under the banner', () => {
        renderMutedSetup();

        startSession();
        advanceSeconds(8);

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
        expect(screen.getByTestId('prompt-count')).toHaveTextContent('2');
    });

    it('plays nothing', () => {
        const { promptPlayer } = renderMutedSetup();

        startSession();

        expect(promptPlayer.playedRequests).toEqual([]);
    });
});

it('removes the banner when silent mode ends mid-session', () => {
    const { muteMonitor } = renderSession();
    act(() => muteMonitor.setStatus({ isSilentMode: true }));

    act(() => muteMonitor.setStatus({ isSilentMode: false }));

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('reads the device volume again when the countdown ends', () => {
    const { muteMonitor } = renderSession();

    expect(muteMonitor.refreshStatus).toHaveBeenCalledTimes(1);
});

describe('Play sound anyway', () => {
    function overrideSilentMode() {
        const services = renderSession();
        act(() => services.muteMonitor.setStatus({ isSilentMode: true }));
        pressButton('Play sound anyway');
        return services;
    }

    it('plays the next prompt', () => {
        const { promptPlayer } = overrideSilentMode();

        advanceSeconds(4);

        expect(promptPlayer.isActive).toBe(true);
    });

    it('applies to other challenges after a relaunch', () => {
        const { muteMonitor } = killAndRelaunch(overrideSilentMode());
        act(() => muteMonitor.setStatus({ isSilentMode: true }));

        pressButton('Opposites');

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });
});

describe('after a playback failure', () => {
    function failPlayback() {
        const { promptPlayer } = renderSession();
        promptPlayer.nextResult = 'failed';
        advanceSeconds(4);
        return promptPlayer;
    }

    it('shows the banner', () => {
        failPlayback();

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    it('removes the banner when a prompt plays again', () => {
        failPlayback().nextResult = 'started';

        advanceSeconds(4);

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });
});

it.each([
    [0, 2],
    [100, 0],
])('at volume %i announces %i of 2 prompts to the screen reader', (volume, expectedCount) => {
    renderSession('clock-numbers', { volume });
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    advanceSeconds(4);
    advanceSeconds(4);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(expectedCount);
});
