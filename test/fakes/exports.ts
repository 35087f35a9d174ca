import type { MailMessage, SharedFile } from '@/services/types';

type FakeFileCache = ReturnType<typeof createFakeFileCache>;

/** A fake PDF holds the HTML that it was printed from. */
export function createFakeFileCache() {
    async function writeFile(fileName: string, content: string) {
        if (fake.isDiskFull) {
            throw new Error(`Disk full: cannot write file ${fileName}`);
        }
        const uri = `file:///cache/${fileName}`;
        fake.files.set(uri, content);
        return uri;
    }

    const fake = {
        files: new Map<string, string>(),
        isDiskFull: false,
        writeTextFile: writeFile,
        writePdfFile: writeFile,
        releaseFile: (uri: string) => void fake.files.delete(uri),
        deleteAllFiles: () => fake.files.clear(),
    };
    return fake;
}

/** An opened composer stays open until `closeComposer`, which stands for Send and for Cancel. */
export function createFakeMailComposer(fileCache: FakeFileCache) {
    const fake = {
        behaviour: 'available' as 'available' | 'unavailable' | 'refuse',
        messages: [] as (MailMessage & { attachmentContent?: string })[],
        closeComposer: () => {},

        isAvailable: async () => fake.behaviour !== 'unavailable',

        async composeMessage(message: MailMessage) {
            if (fake.behaviour !== 'available') {
                throw new Error(`Cannot open the composer: behaviour is ${fake.behaviour}`);
            }
            const attachmentContent = fileCache.files.get(message.attachmentUri);
            fake.messages.push({ ...message, attachmentContent });
            await new Promise<void>((resolve) => {
                fake.closeComposer = resolve;
            });
        },
    };
    return fake;
}

export function createFakeShareSheet(fileCache: FakeFileCache) {
    const fake = {
        isAvailable: true,
        sharedFiles: [] as (SharedFile & { content?: string })[],

        async shareFile(file: SharedFile) {
            if (!fake.isAvailable) {
                throw new Error('Cannot open the share sheet: isAvailable is false');
            }
            fake.sharedFiles.push({ ...file, content: fileCache.files.get(file.uri) });
        },
    };
    return fake;
}
