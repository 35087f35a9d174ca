import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { LogEntry } from '@/domain/activity/log-entry';
import type { StoredSettings } from '@/domain/challenges/resolve-settings';
import { AppStoresContext } from '@/hooks/use-app-stores';
import { createAppStores } from '@/stores/app-stores';
import '@/theme/unistyles';

import { createFakeServices, type FakeServices } from './fakes/services';

type AppOptions = {
    path?: string;
    /** The device's local time. */
    now?: string;
    entries?: LogEntry[];
    settings?: StoredSettings[];
    /** Raw stored values by key. */
    storedValues?: Record<string, string>;
};

/** Launches the real routes and stores on fake services and fake timers. */
export function renderApp(options: AppOptions = {}): FakeServices {
    const { path = '/', now = '2027-03-26T09:41:00', entries = [], settings = [] } = options;
    const services = createFakeServices([
        ...entries.map((entry) => [`entry:${entry.id}`, JSON.stringify(entry)]),
        ...settings.map((record) => [`settings:${record.challengeId}`, JSON.stringify(record)]),
        ...Object.entries(options.storedValues ?? {}),
    ]);
    jest.useFakeTimers({ now: new Date(now) });
    const stores = createAppStores(services);

    renderRouter('./src/routes', {
        initialUrl: path,
        wrapper: ({ children }) => <AppStoresContext value={stores}>{children}</AppStoresContext>,
    });
    return services;
}

/** Ends the process without any clean-up, and launches again on what `services` had stored. */
export function killAndRelaunch(services: FakeServices): FakeServices {
    const storedValues = Object.fromEntries(services.keyValueStore.values);
    screen.unmount();
    jest.clearAllTimers();
    return renderApp({ storedValues });
}

export function readStoredEntries({ keyValueStore }: FakeServices): LogEntry[] {
    return [...keyValueStore.values]
        .filter(([key]) => key.startsWith('entry:'))
        .map(([, json]) => JSON.parse(json));
}

export function pressButton(name: string | RegExp) {
    fireEvent.press(screen.getByRole('button', { name }));
}

/** Both presses arrive before the next render. */
export function pressButtonTwice(name: string) {
    const button = screen.getByRole('button', { name });
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}

export function selectRadio(name: string | RegExp) {
    fireEvent.press(screen.getByRole('radio', { name }));
}

/** A tab's role is `button` on iOS and `tab` on Android, so it is found by its label. */
export function openTab(name: 'Challenges' | 'Activity' | 'Help') {
    fireEvent.press(screen.getByLabelText(name));
}

export function advanceSeconds(seconds: number) {
    act(() => jest.advanceTimersByTime(seconds * 1000));
}

export async function flushPromises() {
    await act(() => jest.advanceTimersByTimeAsync(0));
}
