import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './types';

export function createKeyValueStore(id: string = 'stepdial'): KeyValueStore {
    // By default, MMKV discards the whole file when its checksum is wrong.
    const storage = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

    function removeKey(key: string): void {
        // MMKV.remove never throws: it returns false for a full disk and for a missing key alike.
        storage.remove(key);
        if (storage.contains(key)) {
            throw new Error(`Could not remove key "${key}" from MMKV instance "${id}"`);
        }
    }

    return {
        getAllKeys: () => storage.getAllKeys(),
        getString: (key) => storage.getString(key),
        setString: (key, value) => storage.set(key, value),
        removeKey,
    };
}
