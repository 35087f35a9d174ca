import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/services/types';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const SCHEMA_VERSION = 1;

/** Returns null when the record at `key` is missing, is not JSON or does not match `schema`. */
export function readRecord<Value>(
    store: KeyValueStore,
    key: string,
    schema: ZodType<Value>,
): Value | null {
    try {
        const json = store.getString(key);
        return json === undefined ? null : schema.parse(JSON.parse(json));
    } catch {
        return null;
    }
}

/** Runs `operation`, and returns false instead of throwing when it fails, as on a full disk. */
export function tryOperation(operation: () => void): boolean {
    try {
        operation();
        return true;
    } catch {
        return false;
    }
}

export function writeRecord(store: KeyValueStore, key: string, value: unknown): boolean {
    return tryOperation(() => store.setString(key, JSON.stringify(value)));
}

export function removeRecord(store: KeyValueStore, key: string): boolean {
    return tryOperation(() => store.removeKey(key));
}

/** A failed write is retried at the next launch. */
export function initializeSchemaVersion(store: KeyValueStore): void {
    if (store.getString(SCHEMA_VERSION_KEY) === undefined) {
        writeRecord(store, SCHEMA_VERSION_KEY, SCHEMA_VERSION);
    }
}
