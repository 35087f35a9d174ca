export function createFakeKeyValueStore(initialValues: Iterable<[string, string]> = []) {
    const fake = {
        values: new Map(initialValues),
        writtenKeys: [] as string[],
        isDiskFull: false,

        getAllKeys: () => [...fake.values.keys()],
        getString: (key: string) => fake.values.get(key),

        setString(key: string, value: string) {
            if (fake.isDiskFull) {
                throw new Error(`Disk full: cannot write key ${key}`);
            }
            fake.values.set(key, value);
            fake.writtenKeys.push(key);
        },

        removeKey(key: string) {
            if (fake.isDiskFull && fake.values.has(key)) {
                throw new Error(`Disk full: cannot remove key ${key}`);
            }
            fake.values.delete(key);
        },
    };
    return fake;
}
