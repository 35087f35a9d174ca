import type { Services } from '@/services/types';

import type { Scenario } from './scenarios';

type ExportServices = Pick<Services, 'fileCache' | 'mailComposer' | 'shareSheet'>;

/** Files are blobs in memory. Both the composer and the share sheet download them. */
export function createExportStandIns(scenarios: Set<Scenario>): ExportServices {
    const fileNamesByUri = new Map<string, string>();

    async function writeFile(fileName: string, content: string): Promise<string> {
        if (scenarios.has('disk-full')) {
            throw new Error(`Scenario disk-full: cannot write file ${fileName}`);
        }
        const uri = URL.createObjectURL(new Blob([content]));
        fileNamesByUri.set(uri, fileName);
        return uri;
    }

    function deleteFile(uri: string): void {
        URL.revokeObjectURL(uri);
        fileNamesByUri.delete(uri);
    }

    function downloadFile(uri: string): void {
        const link = document.createElement('a');
        link.href = uri;
        link.download = fileNamesByUri.get(uri) ?? '';
        link.click();
    }

    return {
        fileCache: {
            writeTextFile: writeFile,
            // A page cannot print to a file, so the preview delivers the report's HTML.
            writePdfFile: (fileName, html) => writeFile(fileName.replace(/\.pdf$/, '.html'), html),
            releaseFile: deleteFile,
            deleteAllFiles: () => [...fileNamesByUri.keys()].forEach(deleteFile),
        },
        mailComposer: {
            isAvailable: async () => !scenarios.has('mail-unavailable'),
            composeMessage: async ({ attachmentUri }) => downloadFile(attachmentUri),
        },
        shareSheet: {
            async shareFile({ uri }) {
                if (scenarios.has('share-unavailable')) {
                    throw new Error('Scenario share-unavailable: cannot open the share sheet');
                }
                downloadFile(uri);
            },
        },
    };
}
