import type { Page } from '@playwright/test';

import { openPreview, openTab, pressButton } from './actions';
import { expect, test } from './fixtures';

const BLACK = 'rgb(10, 10, 10)';
const WHITE = 'rgb(255, 255, 255)';
const LIGHT_COLORS = { text: BLACK, background: WHITE };
const DARK_COLORS = { text: WHITE, background: BLACK };

const OVERRIDES = [
    { appearance: 'Dark', colors: DARK_COLORS, colorScheme: 'light', systemColors: LIGHT_COLORS },
    { appearance: 'Light', colors: LIGHT_COLORS, colorScheme: 'dark', systemColors: DARK_COLORS },
] as const;

async function selectAppearance(page: Page, name: string) {
    await page.getByRole('radio', { name }).click();
}

/** The colour of the heading `name`, and of the nearest opaque background behind it. */
function getHeadingColors(page: Page, name: string) {
    return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
        let ancestor = heading;
        while (getComputedStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)') {
            ancestor = ancestor.parentElement;
        }
        return {
            text: getComputedStyle(heading).color,
            background: getComputedStyle(ancestor).backgroundColor,
        };
    });
}

for (const { appearance, colors, colorScheme, systemColors } of OVERRIDES) {
    test.describe(`${appearance} on a ${colorScheme} system`, () => {
        test.use({ colorScheme });

        test('recolours Settings', async ({ page }) => {
            await openPreview(page, '/settings');

            await selectAppearance(page, appearance);

            await expect.poll(() => getHeadingColors(page, 'Settings')).toEqual(colors);
        });

        for (const tabName of ['Challenges', 'Activity', 'Help']) {
            test(`recolours the ${tabName} tab under Settings`, async ({ page }) => {
                await openPreview(page, '/');
                await openTab(page, 'Activity');
                await openTab(page, 'Help');
                await pressButton(page, 'Settings');

                await selectAppearance(page, appearance);
                await pressButton(page, 'Back');
                await openTab(page, tabName);

                await expect.poll(() => getHeadingColors(page, tabName)).toEqual(colors);
            });
        }

        // An icon takes its colour from a prop, not from a style sheet.
        test('recolours an icon under Settings', async ({ page }) => {
            await openPreview(page, '/help');
            await pressButton(page, 'Settings');

            await selectAppearance(page, appearance);
            await pressButton(page, 'Back');

            const icon = page.getByRole('button', { name: 'Your data' }).locator('svg').first();
            await expect(icon).toHaveCSS('stroke', colors.text);
        });

        test('survives a reload', async ({ page }) => {
            await openPreview(page, '/settings');
            await selectAppearance(page, appearance);

            await page.reload();

            await expect.poll(() => getHeadingColors(page, 'Settings')).toEqual(colors);
        });

        test('colours the icons of the first screen at launch', async ({ page }) => {
            const preferences = { appearance: appearance.toLowerCase() };

            await openPreview(page, '/help', { records: { preferences } });

            const icon = page.getByRole('button', { name: 'Your data' }).locator('svg').first();
            await expect(icon).toHaveCSS('stroke', colors.text);
        });

        test('is undone by System', async ({ page }) => {
            await openPreview(page, '/settings');
            await selectAppearance(page, appearance);

            await selectAppearance(page, 'System');

            await expect.poll(() => getHeadingColors(page, 'Settings')).toEqual(systemColors);
        });
    });
}

test('System follows a later change of the system theme', async ({ page }) => {
    await openPreview(page, '/settings');
    await selectAppearance(page, 'Light');
    await selectAppearance(page, 'System');

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect.poll(() => getHeadingColors(page, 'Settings')).toEqual(DARK_COLORS);
});

test('Light ignores a change of the system theme', async ({ page }) => {
    await openPreview(page, '/settings');
    await selectAppearance(page, 'Light');

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect.poll(() => getHeadingColors(page, 'Settings')).toEqual(LIGHT_COLORS);
});

test('text follows a change of system theme that coincides with a render', async ({ page }) => {
    await openPreview(page, '/activity', { scenario: 'history' });
    const title = page.getByRole('heading', { name: 'Activity' });

    for (let index = 1; index <= 10; index += 1) {
        const isDark = index % 2 === 1;
        // Scrolling makes the list render other rows in the next frame.
        await page.evaluate(() =>
            document.querySelectorAll('div').forEach((view) => view.scrollBy(0, 600)),
        );
        await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });

        await expect(title).toHaveCSS('color', isDark ? WHITE : BLACK);
    }
});
