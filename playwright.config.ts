import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromium-path';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: true,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'dot',
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        launchOptions: { executablePath: getChromiumPath() },
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.ts' },
        { name: 'screenshots', testMatch: 'capture-screenshots.ts' },
    ],
    webServer: { command: `npm run serve:preview -- --port ${port}`, url: baseURL },
});
