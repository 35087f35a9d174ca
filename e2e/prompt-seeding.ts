import type { Page } from '@playwright/test';

import { getChallenge } from '@/domain/challenges/catalog';
import { getPromptScope } from '@/domain/challenges/scope';
import type { ChallengeSettings } from '@/domain/settings';

/** Libraries also call `Math.random`, so queued values go only to calls from `createPrompt`. */
export async function installPromptSeeding(page: Page) {
    await page.addInitScript(() => {
        const getNativeRandom = Math.random;
        globalThis.queuedRandomValues = [];
        Math.random = () => {
            const queue = globalThis.queuedRandomValues;
            const isForPrompt = queue.length > 0 && new Error().stack.includes('createPrompt');
            return isForPrompt ? queue.shift() : getNativeRandom();
        };
    });
}

export type PromptSelection = Partial<ChallengeSettings> & {
    text: string;
    /** How many questions have the same targets. */
    questionsPerTarget?: number;
};

/**
 * Makes `text` the first prompt of the next session. A challenge samples its targets and then one
 * of their questions, and `listQuestions` groups the questions in that order.
 */
export async function selectFirstPrompt(
    page: Page,
    challengeId: string,
    selection: PromptSelection,
) {
    const { text, level, clockArea = 'whole', questionsPerTarget = 1 } = selection;
    const challenge = getChallenge(challengeId);
    const questions = challenge.listQuestions(getPromptScope(challenge, level, clockArea));
    const index = questions.findIndex((question) => question.text === text);

    await queueRandomValues(page, [
        (index + 0.5) / questions.length,
        ((index % questionsPerTarget) + 0.5) / questionsPerTarget,
    ]);
}

export async function queueRandomValues(page: Page, values: number[]) {
    await page.evaluate((queue) => (globalThis.queuedRandomValues = queue), values);
}
