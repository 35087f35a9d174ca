import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createEntry } from '@test/builders';

import { openPreview, pressButton, type PreviewOptions } from './actions';
import { expect, test } from './fixtures';

/** Sends the report from Progress, and returns a new page that shows the downloaded HTML. */
async function openReport(page: Page, options: PreviewOptions) {
    await openPreview(page, '/progress', options);
    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, 'Send report');
    const html = await readFile(await (await downloadPromise).path(), 'utf8');

    const reportPage = await page.context().newPage();
    await reportPage.setContent(html);
    return reportPage;
}

/** Prints `page`, and returns the size of each PDF page in whole points. */
async function printPages(page: Page) {
    const path = test.info().outputPath('report.pdf');
    const pdf = await page.pdf({ path, preferCSSPageSize: true, printBackground: false });
    // Chromium writes one uncompressed MediaBox for each page.
    const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);

    return [...mediaBoxes].map(([, width, height]) => ({
        width: Math.round(Number(width)),
        height: Math.round(Number(height)),
    }));
}

test('prints twelve weeks of history on at most two A4 pages', async ({ page }) => {
    const reportPage = await openReport(page, { scenario: 'history' });

    const pageSizes = await printPages(reportPage);

    expect(pageSizes[0]).toEqual({ width: 595, height: 842 });
    expect(pageSizes.length).toBeLessThanOrEqual(2);
});

test('shows a note with markup, line breaks and spaces exactly as typed', async ({ page }) => {
    const reportPage = await openReport(page, {
        entries: [createEntry({ note: '<b>knee</b> & hip\n  &amp; 膝' })],
    });

    const noteText = await reportPage.getByRole('cell', { name: 'knee' }).innerText();

    expect(noteText).toBe('<b>knee</b> & hip\n  &amp; 膝');
});

test('wraps a note of 200 characters that has no spaces', async ({ page }) => {
    const reportPage = await openReport(page, {
        entries: [createEntry({ note: 'W'.repeat(200) })],
    });

    const overflowWidth = await reportPage
        .getByRole('cell', { name: 'WWW' })
        .evaluate((cell) => cell.scrollWidth - cell.clientWidth);

    expect(overflowWidth).toBe(0);
});

test.describe('in a time zone where daylight saving starts on Sunday 14 March', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('ends that week at local midnight', async ({ page }) => {
        const entries = [
            createEntry({ startedAt: '2027-03-14T23:50:00-04:00', steps: 40 }),
            createEntry({ startedAt: '2027-03-15T00:10:00-04:00', steps: 70 }),
        ];

        const reportPage = await openReport(page, { entries });

        const cells = reportPage.getByRole('row', { name: 'Steps' }).getByRole('cell');
        await expect(cells).toHaveText(['0', '0', '0', '0', '0', '40', '70', '0']);
    });
});
