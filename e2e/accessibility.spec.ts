import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { STATE_NAMES, openState } from './states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TOUCH_SIZE = 48;
const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox'] as const;

async function listViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_TAGS)
        .analyze();

    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function listSmallControls(page: Page) {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
        all.or(next),
    );
    const sizes = await controls.evaluateAll((elements) =>
        elements.map(({ offsetWidth, offsetHeight, ariaLabel, textContent }) => ({
            name: ariaLabel ?? textContent,
            shortestSide: Math.min(offsetWidth, offsetHeight),
        })),
    );
    expect(sizes).not.toHaveLength(0);

    return sizes.filter(({ shortestSide }) => shortestSide < MIN_TOUCH_SIZE);
}

// A narrow viewport squeezes controls the most, and a tall one shows axe all of the content.
test.use({ viewport: { width: 320, height: 1600 } });

for (const stateName of STATE_NAMES) {
    for (const colorScheme of ['light', 'dark'] as const) {
        test(`${stateName} has no WCAG violation in the ${colorScheme} theme`, async ({ page }) => {
            await page.emulateMedia({ colorScheme });

            await openState(page, stateName);

            expect(await listViolations(page)).toEqual([]);
        });
    }

    test(`${stateName} has no touch target under ${MIN_TOUCH_SIZE}`, async ({ page }) => {
        await openState(page, stateName);

        expect(await listSmallControls(page)).toEqual([]);
    });
}
