import invert from 'lodash/invert';

import { CLIP_ASSETS } from './clip-assets';

const clipIdsByAssetId = invert(CLIP_ASSETS);

export const Asset = {
    /** The URI of a mock asset is its clip id. */
    fromModule(assetId: number) {
        const clipId = clipIdsByAssetId[assetId];
        if (clipId === undefined) {
            throw new Error(`Unknown asset id ${assetId}`);
        }
        return { uri: clipId, localUri: null };
    },
};
