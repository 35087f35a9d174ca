import type { ScreenStates } from './screen-state';

export const PROGRESS_STATES: ScreenStates = {};
