import { test as base, expect } from '@playwright/test';

/** The message of an error that a test causes on purpose. */
export const INJECTED_ERROR = 'Injected render error';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = base.extend({
    page: async ({ page, baseURL }, runTest) => {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
        page.on('console', (message) => {
            if (message.type() === 'error') {
                problems.push(`Console error: ${message.text()}`);
            }
        });
        page.on('request', (request) => {
            if (new URL(request.url()).origin !== baseURL) {
                problems.push(`Request to another origin: ${request.url()}`);
            }
        });

        await runTest(page);

        expect(problems.filter((problem) => !problem.includes(INJECTED_ERROR))).toEqual([]);
    },
});

export { expect };
