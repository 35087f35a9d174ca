import type { Page } from '@playwright/test';

import { CHALLENGES } from '@/domain/challenges/catalog';

import { pressButton } from './actions';
import { expect, test } from './fixtures';

/** Records the id of each spoken clip that an audio element plays to its end. */
test.beforeEach(async ({ page }) => {
    await page.addInitScript(() => {
        globalThis.endedClipIds = [];
        function recordClip({ target }) {
            const [, clipId] = target.src.match(/audio\/(\w+\/\w+)/);
            if (!clipId.startsWith('tones/')) {
                globalThis.endedClipIds.push(clipId);
            }
        }
        const playNatively = HTMLMediaElement.prototype.play;
        HTMLMediaElement.prototype.play = function () {
            this.addEventListener('ended', recordClip, { capture: true });
            return playNatively.call(this);
        };
    });
    await page.goto('/');
});

async function waitForClips(page: Page, clipCount: number) {
    await page.waitForFunction((count) => globalThis.endedClipIds.length >= count, clipCount);
    return page.evaluate((count) => globalThis.endedClipIds.slice(0, count), clipCount);
}

test('a German level 3 sum plays as five clips in order', async ({ page }) => {
    await pressButton(page, /^Clock Sums/);
    await page.getByRole('radio', { name: 'Level 3' }).click();
    await pressButton(page, 'Options');
    await page.getByRole('radio', { name: 'German' }).click();
    await pressButton(page, 'Save');

    await pressButton(page, 'Start');

    const [first, second, third] = (await page.getByTestId('prompt-text').innerText()).match(
        /\d+/g,
    );
    expect(await waitForClips(page, 5)).toEqual([
        `de/num_${first}`,
        'de/op_plus',
        `de/num_${second}`,
        'de/op_plus',
        `de/num_${third}`,
    ]);
});

for (const { name } of CHALLENGES) {
    test(`${name} speaks English by default`, async ({ page }) => {
        await pressButton(page, new RegExp(`^${name}`));

        await pressButton(page, 'Start');

        expect(await waitForClips(page, 1)).toEqual([expect.stringMatching(/^en\//)]);
    });
}
