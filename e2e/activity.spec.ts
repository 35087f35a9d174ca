import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';

import { openPreview, pressButton, swipeFirstEntry } from './actions';
import { expect, test } from './fixtures';

/** About ten rows fit the viewport, and the list mounts a few more on either side. */
const MAX_MOUNTED_ROW_COUNT = 25;

test.describe('with 10,000 entries', () => {
    test.beforeEach(({ page }) => openPreview(page, '/activity', { scenario: 'large-history' }));

    test('Activity opens with only the visible rows mounted', async ({ page }) => {
        await expect(page.getByTestId('log-entry').first()).toBeVisible();

        expect(await page.getByTestId('log-entry').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    });

    test('Activity scrolls with only the visible rows mounted', async ({ page }) => {
        await page.getByTestId('log-entry').first().hover();

        await page.mouse.wheel(0, 60_000);

        await expect(page.getByRole('heading', { name: /2026$/ }).first()).toBeVisible();
        expect(await page.getByTestId('log-entry').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    });

    test('Activity mounts no further rows while an entry covers it', async ({ page }) => {
        await page.getByTestId('log-entry').first().click();

        await page.getByTestId('note-input').click();

        expect(await page.getByTestId('log-entry').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    });

    test('a swiped row is closed when the list reuses it', async ({ page }) => {
        await swipeFirstEntry(page);

        await page.mouse.wheel(0, 60_000);

        await expect
            .poll(() =>
                page
                    .getByTestId('log-entry')
                    .evaluateAll((rows) =>
                        Math.min(...rows.map((row) => row.getBoundingClientRect().x)),
                    ),
            )
            .toBe(16);
    });

    test('a swipe and a confirmation delete one entry', async ({ page }) => {
        await swipeFirstEntry(page);

        await pressButton(page, 'Delete');
        await pressButton(page, 'Delete entry');

        await expect(page.getByLabel(/^All time: .* 9,999 sessions$/)).toBeVisible();
    });

    test('Send log delivers a row for every entry', async ({ page }) => {
        const downloadPromise = page.waitForEvent('download');

        await pressButton(page, 'Send log');

        const csv = await readFile(await (await downloadPromise).path(), 'utf8');
        expect(parse(csv, { header: true }).data).toHaveLength(10_000);
    });
});
