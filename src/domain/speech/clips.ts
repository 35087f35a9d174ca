import sumBy from 'lodash/sumBy';

import type { Language } from '../settings';
import clipDurations from './clip-durations.json';

const CLIP_DURATIONS_MS: Record<string, number> = clipDurations;

/** The id of the clip for `key`. A clip that is missing in `language` falls back to English. */
export function getClipId(key: string, language: Language): string {
    if (key.startsWith('tone_')) {
        return `tones/${key}`;
    }
    const clipId = `${language}/${key}`;
    return clipId in CLIP_DURATIONS_MS ? clipId : `en/${key}`;
}

/** The combined length of `clipIds` at rate 1. */
export function getSpeechMs(clipIds: string[]): number {
    return sumBy(clipIds, (clipId) => CLIP_DURATIONS_MS[clipId]);
}
