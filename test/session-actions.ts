import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { ChallengeSettings } from '@/domain/settings';

import { createStoredSettings } from './builders';
import { advanceSeconds, pressButton, renderApp } from './render-app';

export function renderSetup(
    challengeId = 'clock-numbers',
    changes: Partial<ChallengeSettings> = {},
) {
    return renderApp({
        path: `/challenge/${challengeId}`,
        settings: [createStoredSettings(challengeId, changes)],
    });
}

/** Presses Start on Setup, and waits for the first prompt. */
export function startSession() {
    pressButton('Start');
    advanceSeconds(3);
}

export function renderSession(challengeId?: string, changes?: Partial<ChallengeSettings>) {
    const services = renderSetup(challengeId, changes);
    startSession();
    return services;
}

export function stopSession() {
    pressButton('Stop');
    pressButton('Stop session');
}

/** For Resume, Keep going and Cancel, which ignore a press in their first 500 ms. */
export function pressGuardedButton(name: string) {
    advanceSeconds(0.5);
    pressButton(name);
}

/** The first line of the prompt on screen. */
export function getPromptText() {
    return screen.getByTestId('prompt-text').children[0];
}

export function typeAndBlur(testID: string, text: string) {
    fireEvent.changeText(screen.getByTestId(testID), text);
    fireEvent(screen.getByTestId(testID), 'blur');
}

/** Drags the slider of the frontmost screen. */
export function dragSlider(value: number) {
    fireEvent(
        screen.getAllByTestId('native-slider', { includeHiddenElements: true }).at(-1),
        'valueChange',
        value,
    );
}

/** Dispatches the navigation action that Android's Back button dispatches. */
export function pressSystemBack() {
    act(() => router.back());
}
