import type { Page } from '@playwright/test';

import { openPreview } from '../actions';
import { ACTIVITY_STATES } from './activity-states';
import { HELP_STATES } from './help-states';
import { PROGRESS_STATES } from './progress-states';
import { SESSION_STATES } from './session-states';
import { SETUP_STATES } from './setup-states';

const SCREEN_STATES = {
    ...SETUP_STATES,
    ...SESSION_STATES,
    ...ACTIVITY_STATES,
    ...PROGRESS_STATES,
    ...HELP_STATES,
};

/** Longer than the sheet's entry animation, which runs in JavaScript and has no end event. */
const ANIMATION_MS = 600;

export const STATE_NAMES = Object.keys(SCREEN_STATES);

export async function openState(page: Page, stateName: string, extraScenario?: string) {
    await SCREEN_STATES[stateName](page, (path, options = {}) => {
        const scenario = [options.scenario, extraScenario].filter(Boolean).join(',');
        return openPreview(page, path, { ...options, scenario });
    });
    await page.waitForTimeout(ANIMATION_MS);
}
