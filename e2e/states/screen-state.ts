import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../actions';

export type OpenPath = (path: string, options?: PreviewOptions) => Promise<void>;

/** By name, the steps that bring a new page to each state. `openPath` is the first step. */
export type ScreenStates = Record<string, (page: Page, openPath: OpenPath) => Promise<unknown>>;
