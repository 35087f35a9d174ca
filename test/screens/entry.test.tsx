import { fireEvent, screen } from 'expo-router/testing-library';

import { createEntry } from '../builders';
import { pressButton, readStoredEntries, renderApp } from '../render-app';

function renderEntry() {
    const entry = createEntry({
        steps: 200,
        mode: 'seated',
        clockArea: 'front',
        answerReveal: 'never',
        note: 'Old note',
    });
    const services = renderApp({ path: '/activity', entries: [entry] });
    fireEvent.press(screen.getByTestId('log-entry'));
    return services;
}

function renderEditedEntry() {
    const services = renderEntry();
    fireEvent.changeText(screen.getByTestId('note-input'), 'New note');
    return services;
}

it.each([
    ['startedAt', 'Friday 26 March 2027, 9:12 am'],
    ['steps', '200'],
    ['durationSec', '5:00'],
    ['prompts', '100'],
    ['level', '2'],
    ['intervalSec', '3.0 seconds'],
    ['mode', 'Seated'],
    ['clockArea', 'Front half'],
    ['answerReveal', 'Never'],
])('shows %s as "%s"', (_field, expectedText) => {
    renderEntry();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('limits the note to 200 characters', () => {
    renderEntry();

    expect(screen.getByTestId('note-input')).toHaveProp('maxLength', 200);
    expect(screen.getByText('8 / 200')).toBeOnTheScreen();
});

it('stores an edited note', () => {
    const services = renderEditedEntry();

    pressButton('Save note');

    expect(readStoredEntries(services)).toMatchObject([{ note: 'New note' }]);
});

it('shows a saved note in the list', () => {
    renderEditedEntry();

    pressButton('Save note');

    expect(screen.getByTestId('log-entry')).toHaveTextContent(/New note/);
});

it('keeps the edited note when the user declines to leave', () => {
    renderEditedEntry();

    pressButton('Back');
    pressButton('Keep editing');

    expect(screen.getByTestId('note-input')).toHaveDisplayValue('New note');
});

it('deletes the entry without asking about its edited note', () => {
    renderEditedEntry();

    pressButton('Delete');
    pressButton('Delete entry');

    expect(screen.getByText('No sessions yet — start a challenge')).toBeOnTheScreen();
});

describe('when the note cannot be written', () => {
    beforeEach(() => {
        renderEditedEntry().keyValueStore.isDiskFull = true;
        pressButton('Save note');
    });

    it('shows an error and keeps the typed text', () => {
        expect(
            screen.getByText('Could not save — free some space and try again'),
        ).toBeOnTheScreen();
        expect(screen.getByTestId('note-input')).toHaveDisplayValue('New note');
    });

    it('shows the stored note in the list', () => {
        pressButton('Back');
        pressButton('Discard changes');

        expect(screen.getByTestId('log-entry')).toHaveTextContent(/Old note/);
    });
});
