// Replaces src/services/audio/clip-assets.ts, because Jest compiles every asset to the id 1.
import clipDurations from '@/domain/speech/clip-durations.json';

export const CLIP_ASSETS = Object.fromEntries(
    Object.keys(clipDurations).map((clipId, index) => [clipId, index + 1]),
);
