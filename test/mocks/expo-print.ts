// Models PrintModule.kt and ExpoPrintToFile.swift, on the expo-file-system mock.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from './expo-file-system';

export const printToFileAsync = jest.fn(async ({ html }) => {
    const directory = new Directory(Paths.cache, 'Print');
    directory.create({ idempotent: true });
    const file = new File(directory, `${randomUUID()}.pdf`);
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
});
