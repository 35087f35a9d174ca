import { expect, type Page } from '@playwright/test';

import type { ChallengeSettings } from '@/domain/settings';
import { createStoredSettings } from '@test/builders';

import { installPromptSeeding } from './prompt-seeding';
import { seedStorage, type StoredData } from './seed-storage';

export type PreviewOptions = StoredData & { scenario?: string; now?: string };

/** Opens `path` with a clock that `skipSeconds` can move forward. */
export async function openPreview(page: Page, path: string, options: PreviewOptions = {}) {
    const { scenario, now = '2027-03-26T09:41:00' } = options;

    await seedStorage(page, options);
    await installPromptSeeding(page);
    await page.clock.install({ time: now });
    await page.goto(scenario ? `${path}?scenario=${scenario}` : path);
    await expect(page.getByRole('heading').first()).toBeVisible();
}

export function createSettingsRecord(challengeId: string, changes: Partial<ChallengeSettings>) {
    return { [`settings:${challengeId}`]: createStoredSettings(challengeId, changes) };
}

/** Skips one second at a time, because a longer jump is a missed deadline. */
export async function skipSeconds(page: Page, secondCount: number) {
    for (let index = 0; index < secondCount; index += 1) {
        await page.clock.fastForward(1000);
    }
}

/** An open sheet is last in the page, so its button wins over one with the same `name`. */
export async function pressButton(page: Page, name: string | RegExp) {
    await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).click();
}

export async function startSession(page: Page) {
    await pressButton(page, 'Start');
    await skipSeconds(page, 3);
    await expect(page.getByTestId('prompt-text')).toBeVisible();
}

export async function stopSession(page: Page) {
    await pressButton(page, 'Stop');
    await pressButton(page, 'Stop session');
    await expect(page.getByTestId('summary-steps')).toBeVisible();
}

export async function swipeFirstEntry(page: Page) {
    const entry = page.getByTestId('log-entry').first();
    await entry.hover({ position: { x: 250, y: 40 } });
    const { x, y } = await entry.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 80, y + 40, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
}
