import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { FileCache } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print renders into this cache directory, and offers no option to change it. */
const PRINT_DIRECTORY_NAME = 'Print';

/** Android can report a closed sheet before the receiving app has read the file. */
const ANDROID_DELETION_DELAY_MS = 60_000;

/** In points. Android ignores `margins` and applies the HTML's `@page` rule. */
const A4_PAGE: FilePrintOptions = {
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

/** Each export has its own directory, so a delayed deletion cannot hit a later `fileName`. */
function prepareExportFile(fileName: string): File {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    return new File(directory, fileName);
}

function deleteIgnoringErrors(entry: File | Directory): void {
    try {
        entry.delete();
    } catch {
        // Either `entry` does not exist, or it remains until the next `deleteAllFiles`.
    }
}

async function writeTextFile(fileName: string, text: string): Promise<string> {
    const file = prepareExportFile(fileName);
    try {
        file.write(text);
    } catch (error) {
        // The write is not atomic, so a full disk leaves a truncated file.
        deleteIgnoringErrors(file);
        throw error;
    }
    return file.uri;
}

async function writePdfFile(fileName: string, html: string): Promise<string> {
    const file = prepareExportFile(fileName);
    try {
        const { uri: temporaryUri } = await printToFileAsync({ html, ...A4_PAGE });
        await new File(temporaryUri).move(file);
    } catch (error) {
        // Android creates the temporary file before rendering, and a rejection omits its URI.
        deleteIgnoringErrors(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
        throw error;
    }
    return file.uri;
}

function releaseFile(uri: string): void {
    const file = new File(uri);
    if (Platform.OS === 'android') {
        setTimeout(() => deleteIgnoringErrors(file), ANDROID_DELETION_DELAY_MS);
    } else {
        deleteIgnoringErrors(file);
    }
}

function deleteAllFiles(): void {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) {
            directory.delete();
        }
    }
}

export function createFileCache(): FileCache {
    return { writeTextFile, writePdfFile, releaseFile, deleteAllFiles };
}
