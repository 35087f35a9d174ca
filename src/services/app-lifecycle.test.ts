import { Platform } from 'react-native';

import { emitAppBlur, emitAppStateChange, resetAppState } from '@test/mocks/app-state';

import { createAppLifecycle } from './app-lifecycle';

const listener = jest.fn();

beforeEach(() => {
    resetAppState();
    listener.mockClear();
});

describe('an interruption listener', () => {
    it.each(['inactive', 'background'])('is called when the state becomes %s', (state) => {
        createAppLifecycle().addInterruptionListener(listener);

        emitAppStateChange(state);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('is not called when the state becomes active', () => {
        createAppLifecycle().addInterruptionListener(listener);

        emitAppStateChange('active');

        expect(listener).not.toHaveBeenCalled();
    });

    it('is called for blur on Android only', () => {
        createAppLifecycle().addInterruptionListener(listener);

        emitAppBlur();

        expect(listener).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
    });

    it('is not called after unsubscribing', () => {
        const unsubscribe = createAppLifecycle().addInterruptionListener(listener);

        unsubscribe();
        emitAppBlur();
        emitAppStateChange('background');

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('a foreground listener', () => {
    it('is called only when the state becomes active', () => {
        createAppLifecycle().addForegroundListener(listener);

        emitAppStateChange('background');
        emitAppStateChange('inactive');
        emitAppStateChange('active');

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('is not called after unsubscribing', () => {
        const unsubscribe = createAppLifecycle().addForegroundListener(listener);

        unsubscribe();
        emitAppStateChange('active');

        expect(listener).not.toHaveBeenCalled();
    });
});
