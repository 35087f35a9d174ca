// Models HybridMMKV.cpp.
export const mmkvDevice = { isDiskFull: false };

export const createMMKV = jest.fn(() => {
    const values = new Map<string, string>();

    return {
        getAllKeys: () => [...values.keys()],
        getString: (key: string) => values.get(key),
        contains: (key: string) => values.has(key),
        remove: (key: string) => !mmkvDevice.isDiskFull && values.delete(key),
        set(key: string, value: string) {
            if (mmkvDevice.isDiskFull) {
                throw new Error(`Could not set key "${key}"`);
            }
            values.set(key, value);
        },
    };
});
