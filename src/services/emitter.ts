import type { Unsubscribe } from './types';

type Emitter<Value> = {
    addListener(listener: (value: Value) => void): Unsubscribe;
    emit(value: Value): void;
};

export function createEmitter<Value>(): Emitter<Value> {
    const listeners = new Set<(value: Value) => void>();

    return {
        addListener(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit(value) {
            listeners.forEach((listener) => listener(value));
        },
    };
}
