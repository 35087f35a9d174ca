import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './types';

export function createShareSheet(): ShareSheet {
    return { shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }) };
}
