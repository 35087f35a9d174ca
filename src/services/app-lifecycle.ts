import { AppState, Platform } from 'react-native';

import type { AppLifecycle, Unsubscribe } from './types';

function addInterruptionListener(listener: () => void): Unsubscribe {
    const subscriptions = [
        AppState.addEventListener('change', (state) => {
            if (state !== 'active') {
                listener();
            }
        }),
    ];
    // Android stays `active` under the notification drawer, and reports only the loss of focus.
    if (Platform.OS === 'android') {
        subscriptions.push(AppState.addEventListener('blur', () => listener()));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

function addForegroundListener(listener: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
            listener();
        }
    });
    return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
    return { addInterruptionListener, addForegroundListener };
}
