import type { ScreenStates } from './screen-state';

export const HELP_STATES: ScreenStates = {};
