import { CHALLENGES, getChallenge } from '@/domain/challenges/catalog';
import { getPromptScope } from '@/domain/challenges/scope';
import type { Prompt } from '@/domain/challenges/types';
import { CLOCK_AREAS, LEVELS, type ClockArea, type Level } from '@/domain/settings';

import { setRandomSeed } from './seeded-random';

export type PromptCase = { challengeId: string; level: Level; clockArea: ClockArea };

export const PROMPT_CASES: PromptCase[] = CHALLENGES.flatMap(({ id }) =>
    LEVELS.flatMap((level) =>
        CLOCK_AREAS.map((clockArea) => ({ challengeId: id, level, clockArea })),
    ),
);

export function listCaseQuestions({ challengeId, level, clockArea }: PromptCase) {
    const challenge = getChallenge(challengeId);
    return challenge.listQuestions(getPromptScope(challenge, level, clockArea));
}

export function generatePrompts(promptCase: PromptCase, promptCount: number, seed = 1) {
    const challenge = getChallenge(promptCase.challengeId);
    const scope = getPromptScope(challenge, promptCase.level, promptCase.clockArea);
    const prompts: Prompt[] = [];

    setRandomSeed(seed);
    while (prompts.length < promptCount) {
        prompts.push(challenge.createPrompt({ ...scope, previousPrompt: prompts.at(-1) ?? null }));
    }
    return prompts;
}
