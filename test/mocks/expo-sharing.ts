// Models SharingModule.swift and SharingModule.kt, which resolve with null even on cancellation.
export const shareAsync = jest.fn(async (uri: string) => {
    if (!uri.startsWith('file:///cache/')) {
        throw new Error(`Cannot read ${uri}`);
    }
    return null;
});
