import { shareAsync } from '@test/mocks/expo-sharing';

import { createShareSheet } from './share-sheet';

jest.mock('expo-sharing', () => jest.requireActual('@test/mocks/expo-sharing'));

it('shares the file with its MIME type', async () => {
    await createShareSheet().shareFile({ uri: 'file:///cache/log.csv', mimeType: 'text/csv' });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/log.csv', { mimeType: 'text/csv' });
});

it('rejects when the sheet cannot open', async () => {
    const result = createShareSheet().shareFile({ uri: 'file:///log.csv', mimeType: 'text/csv' });

    await expect(result).rejects.toThrow('Cannot read file:///log.csv');
});
