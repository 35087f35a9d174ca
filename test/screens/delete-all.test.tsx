import { fireEvent, screen, within } from 'expo-router/testing-library';
import times from 'lodash/times';
import { AccessibilityInfo } from 'react-native';

import { createEntry, createStoredSettings } from '../builders';
import { openTab, pressButton, readStoredEntries, renderApp } from '../render-app';

const FAILURE_MESSAGE = 'Could not delete everything — free some space and try again';

function renderHelp(options = {}) {
    return renderApp({ path: '/help', entries: times(3, () => createEntry()), ...options });
}

function typeConfirmation(text: string) {
    pressButton('Delete all activity');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

/** The tab has a button with the same name. */
function getConfirmButton() {
    const sheet = screen.getByLabelText('Delete all activity?');
    return within(sheet).getByRole('button', { name: 'Delete all activity' });
}

function deleteAllActivity(text = 'DELETE') {
    typeConfirmation(text);
    fireEvent.press(getConfirmButton());
}

beforeEach(() => jest.clearAllMocks());

describe('confirmation', () => {
    it.each(['DELETE', 'delete', 'Delete', '  dElEtE '])('accepts "%s"', (text) => {
        const services = renderHelp();

        deleteAllActivity(text);

        expect(readStoredEntries(services)).toEqual([]);
    });

    it.each(['', ' ', 'DELET', 'DELETED', 'DEL ETE', 'delete all'])('refuses "%s"', (text) => {
        const services = renderHelp();

        deleteAllActivity(text);

        expect(getConfirmButton()).toBeDisabled();
        expect(readStoredEntries(services)).toHaveLength(3);
    });

    it.each([
        [0, 0, 'There are no sessions on this phone.'],
        [1, 0, 'This removes 1 session from this phone'],
        [2, 0, 'This removes both sessions from this phone'],
        [84, 0, 'This removes all 84 sessions from this phone and cannot be undone.'],
        [0, 1, 'This removes 1 session that could not be read from this phone'],
        [3, 2, 'This removes all 3 sessions and 2 more that could not be read from this phone'],
    ])(
        'describes %i entries and %i unreadable records',
        (entryCount, unreadableCount, expected) => {
            renderHelp({
                entries: times(entryCount, () => createEntry()),
                storedValues: Object.fromEntries(
                    times(unreadableCount, (index) => [`entry:corrupt-${index}`, '{']),
                ),
            });

            pressButton('Delete all activity');

            expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
        },
    );

    it('keeps the entries on Cancel', () => {
        const services = renderHelp();
        typeConfirmation('DELETE');

        pressButton('Cancel');

        expect(readStoredEntries(services)).toHaveLength(3);
    });

    it('requires the word again after Cancel', () => {
        renderHelp();
        typeConfirmation('DELETE');
        pressButton('Cancel');

        pressButton('Delete all activity');

        expect(getConfirmButton()).toBeDisabled();
    });
});

describe('deletion', () => {
    it('removes unreadable records', () => {
        const { keyValueStore } = renderHelp({ storedValues: { 'entry:corrupt': '{' } });

        deleteAllActivity();

        expect(keyValueStore.getAllKeys()).toEqual(['schemaVersion']);
    });

    it('removes the draft', () => {
        const { keyValueStore } = renderHelp();
        keyValueStore.setString('draftEntry', JSON.stringify(createEntry()));

        deleteAllActivity();

        expect(keyValueStore.getAllKeys()).toEqual(['schemaVersion']);
    });

    it('removes cached exports', async () => {
        const { fileCache } = renderHelp();
        await fileCache.writeTextFile('activity-log-20270326.csv', 'date');

        deleteAllActivity();

        expect(fileCache.files.size).toBe(0);
    });

    it('keeps challenge settings and preferences', () => {
        const { keyValueStore } = renderHelp({
            settings: [createStoredSettings('opposites', { level: 3 })],
            storedValues: { preferences: '{"appearance":"dark"}' },
        });

        deleteAllActivity();

        expect(keyValueStore.getAllKeys()).toEqual([
            'settings:opposites',
            'preferences',
            'schemaVersion',
        ]);
    });

    it('empties an Activity tab that is already mounted', () => {
        renderHelp({ path: '/activity' });
        openTab('Help');

        deleteAllActivity();
        openTab('Activity');

        expect(screen.getByText('No sessions yet — start a challenge')).toBeOnTheScreen();
        expect(screen.getByLabelText('All time: 0 steps, 0 minutes, 0 sessions')).toBeOnTheScreen();
    });

    it('replaces the sheet with a success message', () => {
        renderHelp();

        deleteAllActivity();

        expect(screen.queryByText('Delete all activity?')).toBeNull();
        expect(screen.getByText('All activity deleted')).toBeOnTheScreen();
    });

    it('announces the success to a screen reader', () => {
        renderHelp();

        deleteAllActivity();

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            'All activity deleted',
        );
    });

    it('clears the success message when the tab loses focus', () => {
        renderHelp();
        deleteAllActivity();

        openTab('Challenges');
        openTab('Help');

        expect(screen.queryByText('All activity deleted')).toBeNull();
    });
});

describe('failure', () => {
    it('shows an error when the disk is full', () => {
        const { keyValueStore } = renderHelp();
        keyValueStore.isDiskFull = true;

        deleteAllActivity();

        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
        expect(screen.queryByText('All activity deleted')).toBeNull();
    });

    it('shows an error when a cached export cannot be removed', () => {
        const { fileCache } = renderHelp();
        fileCache.deleteAllFiles = () => {
            throw new Error('Cannot delete the export directory');
        };

        deleteAllActivity();

        expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    });

    it('still lists every entry in Activity when the disk is full', () => {
        const services = renderHelp();
        services.keyValueStore.isDiskFull = true;

        deleteAllActivity();
        pressButton('Cancel');
        openTab('Activity');

        expect(readStoredEntries(services)).toHaveLength(3);
        expect(screen.getAllByTestId('log-entry')).toHaveLength(3);
    });

    it('counts the remaining entries when the disk fills after one removal', () => {
        const services = renderHelp({ entries: times(5, () => createEntry()) });
        const { keyValueStore } = services;
        const { removeKey } = keyValueStore;
        keyValueStore.removeKey = (key) => {
            removeKey(key);
            keyValueStore.isDiskFull = key.startsWith('entry:');
        };

        deleteAllActivity();

        expect(readStoredEntries(services)).toHaveLength(4);
        expect(screen.getByText(/This removes all 4 sessions/)).toBeOnTheScreen();
    });

    it('succeeds on a second attempt after space is freed', () => {
        const services = renderHelp();
        services.keyValueStore.isDiskFull = true;
        deleteAllActivity();
        services.keyValueStore.isDiskFull = false;

        fireEvent.press(getConfirmButton());

        expect(readStoredEntries(services)).toEqual([]);
        expect(screen.getByText('All activity deleted')).toBeOnTheScreen();
    });
});
