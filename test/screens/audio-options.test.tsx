import { screen } from 'expo-router/testing-library';

import { advanceSeconds, pressButton, renderApp, selectRadio } from '../render-app';
import { dragSlider, startSession } from '../session-actions';

function renderOptions() {
    const services = renderApp({ path: '/challenge/clock-numbers' });
    pressButton('Options');
    return services;
}

it.each([
    ['English', 'en'],
    ['Mandarin', 'zh'],
    ['Japanese', 'ja'],
    ['French', 'fr'],
    ['German', 'de'],
    ['Spanish', 'es'],
    ['Dutch', 'nl'],
])('previews %s before it is saved', (languageName, language) => {
    const { promptPlayer } = renderOptions();
    selectRadio(languageName);

    pressButton('Preview');

    expect(promptPlayer.getPlayedClipIds()).toEqual([expect.stringMatching(`^${language}/num_`)]);
});

it('previews at the unsaved volume', () => {
    const { promptPlayer } = renderOptions();
    dragSlider(35);

    pressButton('Preview');

    expect(promptPlayer.playedRequests).toMatchObject([{ volume: 0.35 }]);
});

it('restores other audio after a preview', () => {
    const { promptPlayer } = renderOptions();
    pressButton('Preview');

    advanceSeconds(3);

    expect(promptPlayer.isActive).toBe(false);
});

it('stops a preview when the screen closes', () => {
    const { promptPlayer } = renderOptions();
    pressButton('Preview');

    pressButton('Close');

    expect(promptPlayer.isActive).toBe(false);
});

it('stores nothing when closed without Save', () => {
    const { keyValueStore } = renderOptions();
    selectRadio('German');

    pressButton('Close');

    expect(keyValueStore.getAllKeys()).toEqual(['schemaVersion']);
});

it('saves the language for this challenge only', () => {
    renderOptions();
    selectRadio('German');

    pressButton('Save');
    pressButton('Back');

    expect(screen.getByLabelText(/German/)).toHaveTextContent(/Clock Numbers/);
});

it('plays the session at the saved volume', () => {
    const { promptPlayer } = renderOptions();
    pressButton('Decrease volume');
    pressButton('Save');

    startSession();

    expect(promptPlayer.playedRequests.at(-1).volume).toBe(0.9);
});

it('clamps the volume at 100 with a hint', () => {
    renderOptions();

    pressButton('Increase volume');

    expect(screen.getByText('100')).toBeOnTheScreen();
    expect(screen.getByText('The volume must be between 0 and 100.')).toBeOnTheScreen();
});
