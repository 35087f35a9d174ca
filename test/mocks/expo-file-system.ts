// An in-memory model of the FileSystemFile and FileSystemDirectory native classes.
const CACHE_URI = 'file:///cache/';

export const fileDevice = {
    /** File contents by URI. */
    files: new Map<string, string>(),
    directoryUris: new Set([CACHE_URI]),
    isDiskFull: false,
    isReadOnly: false,
    reset() {
        fileDevice.files = new Map();
        fileDevice.directoryUris = new Set([CACHE_URI]);
        fileDevice.isDiskFull = false;
        fileDevice.isReadOnly = false;
    },
    getFileUris: () => [...fileDevice.files.keys()],
};

function joinSegments(segments: (string | Directory)[]) {
    return segments
        .map((segment) => (typeof segment === 'string' ? segment : segment.uri.slice(0, -1)))
        .join('/');
}

function getParentDirectory(uri: string) {
    return new Directory(uri.replace(/\/[^/]+\/?$/, ''));
}

function assertWritable(entry: File | Directory) {
    if (!entry.exists) {
        throw new Error(`${entry.uri} does not exist`);
    }
    if (fileDevice.isReadOnly) {
        throw new Error(`${entry.uri} is read-only`);
    }
}

export class Directory {
    uri: string;

    constructor(...segments: (string | Directory)[]) {
        this.uri = `${joinSegments(segments)}/`;
    }

    get exists() {
        return [...fileDevice.directoryUris].some((uri) => uri.startsWith(this.uri));
    }

    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) {
            throw new Error(`${this.uri} already exists`);
        }
        if (!intermediates) {
            assertWritable(getParentDirectory(this.uri));
        }
        fileDevice.directoryUris.add(this.uri);
    }

    delete() {
        assertWritable(this);
        for (const uri of [...fileDevice.directoryUris, ...fileDevice.files.keys()]) {
            if (uri.startsWith(this.uri)) {
                fileDevice.directoryUris.delete(uri);
                fileDevice.files.delete(uri);
            }
        }
    }
}

export class File {
    uri: string;

    constructor(...segments: (string | Directory)[]) {
        this.uri = joinSegments(segments);
    }

    get exists() {
        return fileDevice.files.has(this.uri);
    }

    /** Creates a missing file. Not atomic: a full disk leaves it truncated. */
    write(content: string) {
        assertWritable(getParentDirectory(this.uri));
        fileDevice.files.set(this.uri, '');
        if (fileDevice.isDiskFull) {
            throw new Error('No space left on device');
        }
        fileDevice.files.set(this.uri, content);
    }

    async move(destination: File) {
        assertWritable(this);
        assertWritable(getParentDirectory(destination.uri));
        if (destination.exists) {
            throw new Error(`${destination.uri} already exists`);
        }
        fileDevice.files.set(destination.uri, fileDevice.files.get(this.uri));
        fileDevice.files.delete(this.uri);
        this.uri = destination.uri;
    }

    delete() {
        assertWritable(this);
        fileDevice.files.delete(this.uri);
    }
}

export const Paths = { cache: new Directory('file:///cache') };
