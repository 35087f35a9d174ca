import { Platform } from 'react-native';

import { File, fileDevice } from '@test/mocks/expo-file-system';
import { printToFileAsync } from '@test/mocks/expo-print';

import { createFileCache } from './file-cache';

jest.mock('expo-crypto', () => jest.requireActual('@test/mocks/expo-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expo-file-system'));
jest.mock('expo-print', () => jest.requireActual('@test/mocks/expo-print'));

const fileCache = createFileCache();

beforeEach(() => {
    jest.useFakeTimers();
    fileDevice.reset();
});

describe('writeTextFile', () => {
    it('returns a cache URI that ends with the file name', async () => {
        const uri = await fileCache.writeTextFile('log.csv', 'date');

        expect(uri).toMatch(/^file:\/\/\/cache\/exports\/[^/]+\/log\.csv$/);
    });

    it('writes the text unchanged', async () => {
        const uri = await fileCache.writeTextFile('log.csv', '\uFEFFnote\r\n"膝が痛い"');

        expect(fileDevice.files.get(uri)).toBe('\uFEFFnote\r\n"膝が痛い"');
    });

    it('rejects and leaves no file on a full disk', async () => {
        fileDevice.isDiskFull = true;

        const result = fileCache.writeTextFile('log.csv', 'date');

        await expect(result).rejects.toThrow('No space left on device');
        expect(fileDevice.getFileUris()).toEqual([]);
    });
});

describe('writePdfFile', () => {
    it('prints on A4 with margins', async () => {
        await fileCache.writePdfFile('report.pdf', '<p>Report</p>');

        expect(printToFileAsync).toHaveBeenLastCalledWith({
            html: '<p>Report</p>',
            width: 595,
            height: 842,
            margins: { top: 40, right: 40, bottom: 40, left: 40 },
        });
    });

    it('returns a cache URI that ends with the file name', async () => {
        const uri = await fileCache.writePdfFile('report.pdf', '<p>Report</p>');

        expect(uri).toMatch(/^file:\/\/\/cache\/exports\/[^/]+\/report\.pdf$/);
    });

    it('leaves the PDF and no temporary file', async () => {
        const uri = await fileCache.writePdfFile('report.pdf', '<p>Report</p>');

        expect([...fileDevice.files]).toEqual([[uri, 'PDF of <p>Report</p>']]);
    });

    it('rejects and leaves no temporary file when printing fails', async () => {
        fileDevice.isDiskFull = true;

        const result = fileCache.writePdfFile('report.pdf', '<p>Report</p>');

        await expect(result).rejects.toThrow('No space left on device');
        expect(fileDevice.getFileUris()).toEqual([]);
    });

    it('rejects and leaves no temporary file when the move fails', async () => {
        jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('I/O error'));

        const result = fileCache.writePdfFile('report.pdf', '<p>Report</p>');

        await expect(result).rejects.toThrow('I/O error');
        expect(fileDevice.getFileUris()).toEqual([]);
    });
});

describe('releaseFile', () => {
    if (Platform.OS === 'ios') {
        it('deletes the file at once', async () => {
            const uri = await fileCache.writeTextFile('log.csv', 'date');

            fileCache.releaseFile(uri);

            expect(fileDevice.getFileUris()).toEqual([]);
        });
    } else {
        it('keeps the file readable until 60 seconds have passed', async () => {
            const uri = await fileCache.writeTextFile('log.csv', 'date');

            fileCache.releaseFile(uri);
            jest.advanceTimersByTime(59_999);

            expect(fileDevice.getFileUris()).toEqual([uri]);
        });

        it('deletes the file after 60 seconds', async () => {
            const uri = await fileCache.writeTextFile('log.csv', 'date');

            fileCache.releaseFile(uri);
            jest.advanceTimersByTime(60_000);

            expect(fileDevice.getFileUris()).toEqual([]);
        });
    }

    it('keeps a later export of the same name', async () => {
        fileCache.releaseFile(await fileCache.writeTextFile('log.csv', 'first'));

        const secondUri = await fileCache.writeTextFile('log.csv', 'second');
        jest.runAllTimers();

        expect([...fileDevice.files]).toEqual([[secondUri, 'second']]);
    });

    it('does not throw for a file that is already deleted', async () => {
        const uri = await fileCache.writeTextFile('log.csv', 'date');
        fileCache.deleteAllFiles();

        expect(() => {
            fileCache.releaseFile(uri);
            jest.runAllTimers();
        }).not.toThrow();
    });
});

describe('deleteAllFiles', () => {
    it('deletes every export and no other cache file', async () => {
        new File('file:///cache/font.ttf').write('font');
        await fileCache.writeTextFile('log.csv', 'date');
        await fileCache.writePdfFile('report.pdf', '<p>Report</p>');

        fileCache.deleteAllFiles();

        expect(fileDevice.getFileUris()).toEqual(['file:///cache/font.ttf']);
    });

    it('deletes a temporary PDF left by a killed app', async () => {
        await printToFileAsync({ html: '<p>Report</p>' });

        fileCache.deleteAllFiles();

        expect(fileDevice.getFileUris()).toEqual([]);
    });

    it('does not throw when nothing was exported', () => {
        expect(() => fileCache.deleteAllFiles()).not.toThrow();
    });

    it('throws when an export cannot be deleted', async () => {
        await fileCache.writeTextFile('log.csv', 'date');
        fileDevice.isReadOnly = true;

        expect(() => fileCache.deleteAllFiles()).toThrow('read-only');
    });
});
