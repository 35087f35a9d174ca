// Drives the AppState mock of React Native's Jest preset, which never calls its listeners.
import { EventEmitter } from 'node:events';
import { AppState, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter();

export function resetAppState() {
    emitter.removeAllListeners();
    jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
    });
}

export function emitAppStateChange(state: AppStateStatus) {
    emitter.emit('change', state);
}

export function emitAppBlur() {
    emitter.emit('blur');
}
