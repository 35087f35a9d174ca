import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import noop from 'lodash/noop';

import type { Haptics } from './types';

function playImpact(): void {
    // An impact only repeats a cue that is on screen, so its failure needs no report.
    impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

export function createHaptics(): Haptics {
    return { playImpact };
}
