import { screen } from 'expo-router/testing-library';

import * as promptLayout from '@/screens/session/prompt-layout';

import { advanceSeconds, flushPromises, pressButton } from '../render-app';
import { renderSession } from '../session-actions';

/** Makes the prompt that starts at 16 s throw while it renders. */
function crashSession() {
    const services = renderSession();
    advanceSeconds(12);
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const splitSpy = jest.spyOn(promptLayout, 'splitPromptText').mockImplementation(() => {
        throw new Error('Injected render error');
    });
    advanceSeconds(4);
    splitSpy.mockRestore();
    errorSpy.mockClear();
    return services;
}

it('shows the error screen when a screen throws', () => {
    crashSession();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('stops the prompts', () => {
    const { promptPlayer } = crashSession();

    advanceSeconds(10);

    expect(promptPlayer.isActive).toBe(false);
});

it('offers the interrupted session for saving after Try again', async () => {
    crashSession();

    pressButton('Try again');
    await flushPromises();

    expect(screen.getByTestId('summary-duration')).toHaveTextContent('0:16');
});
