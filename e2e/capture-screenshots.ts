import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { STATE_NAMES, openState } from './states';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const DEVICES = [
    { name: '390x844', ...LARGE_PHONE },
    { name: '320x568', ...SMALL_PHONE },
    { name: '390x844-large-text', ...LARGE_PHONE, scenario: 'large-text' },
    { name: '320x568-large-text', ...SMALL_PHONE, scenario: 'large-text' },
];

const MAX_PAGE_COUNT = 8;

/** Scrolls the frontmost scroll view by most of its height. Returns false at its end. */
function scrollToNextPage(page: Page) {
    return page.evaluate(() => {
        const scrollView = document
            .elementsFromPoint(innerWidth / 2, innerHeight * 0.4)
            .find(
                (element) =>
                    element.tagName === 'DIV' && getComputedStyle(element).overflowY === 'auto',
            );
        const sheet = document.querySelector('[aria-modal]');
        if (!scrollView || (sheet && !sheet.contains(scrollView))) {
            return false;
        }
        const previousOffset = scrollView.scrollTop;
        scrollView.scrollTop += scrollView.clientHeight * 0.95;
        return scrollView.scrollTop - previousOffset > 24;
    });
}

for (const device of DEVICES) {
    test.describe(device.name, () => {
        test.use({ viewport: device.viewport, deviceScaleFactor: 2 });

        for (const stateName of STATE_NAMES) {
            test(stateName, async ({ page, context }) => {
                const devTools = await context.newCDPSession(page);
                await devTools.send('Emulation.setSafeAreaInsetsOverride', {
                    insets: device.insets,
                });
                await openState(page, stateName, device.scenario);

                let pageNumber = 0;
                do {
                    pageNumber += 1;
                    for (const colorScheme of ['light', 'dark'] as const) {
                        await page.emulateMedia({ colorScheme });
                        await page.waitForTimeout(100);
                        await page.screenshot({
                            path: `screenshots/${device.name}/${colorScheme}/${stateName}.${pageNumber}.png`,
                        });
                    }
                } while (pageNumber < MAX_PAGE_COUNT && (await scrollToNextPage(page)));
            });
        }
    });
}
