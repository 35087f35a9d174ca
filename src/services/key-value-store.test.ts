import { createMMKV, mmkvDevice } from '@test/mocks/react-native-mmkv';

import { createKeyValueStore } from './key-value-store';

jest.mock('react-native-mmkv', () => jest.requireActual('@test/mocks/react-native-mmkv'));

beforeEach(() => {
    mmkvDevice.isDiskFull = false;
});

it('opens its instance so that a corrupt file is recovered', () => {
    createKeyValueStore();

    expect(createMMKV).toHaveBeenLastCalledWith({
        id: 'stepdial',
        recoveryStrategy: 'recover-on-error',
    });
});

it('opens the instance with the given id', () => {
    createKeyValueStore('other');

    expect(createMMKV).toHaveBeenLastCalledWith(expect.objectContaining({ id: 'other' }));
});

it('reads a written value', () => {
    const store = createKeyValueStore();

    store.setString('schemaVersion', '1');

    expect(store.getString('schemaVersion')).toBe('1');
});

it('removes only the given key', () => {
    const store = createKeyValueStore();
    store.setString('entry:1', '{}');
    store.setString('entry:2', '{}');

    store.removeKey('entry:1');

    expect(store.getAllKeys()).toEqual(['entry:2']);
});

it('accepts the removal of a missing key', () => {
    const store = createKeyValueStore();

    expect(() => store.removeKey('entry:1')).not.toThrow();
});

it('throws when a full disk prevents a write', () => {
    const store = createKeyValueStore();
    mmkvDevice.isDiskFull = true;

    expect(() => store.setString('entry:1', '{}')).toThrow('Could not set key "entry:1"');
});

it('throws when a full disk prevents a removal', () => {
    const store = createKeyValueStore();
    store.setString('entry:1', '{}');
    mmkvDevice.isDiskFull = true;

    expect(() => store.removeKey('entry:1')).toThrow('Could not remove key "entry:1"');
});
