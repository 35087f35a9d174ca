import isEqual from 'lodash/isEqual';
import sample from 'lodash/sample';

import { CLOCK_POSITIONS } from '../clock';
import type { Prompt, PromptContext, PromptScope } from './types';

export function sampleItem<Item>(items: Item[]): Item {
    const item = sample(items);
    if (item === undefined) {
        throw new RangeError('items must not be empty');
    }
    return item;
}

/** Every ordered pair of two different positions. */
export function listPositionPairs(firstPositions: number[], secondPositions: number[]): number[][] {
    return firstPositions.flatMap((first) =>
        secondPositions.filter((second) => second !== first).map((second) => [first, second]),
    );
}

/** Single positions at levels 1 and 2, and pairs at level 3. */
export function listTargetLists({ level, allowedPositions }: PromptScope): number[][] {
    return level === 3
        ? listPositionPairs(allowedPositions, allowedPositions)
        : allowedPositions.map((position) => [position]);
}

export function getOrderPositions(prompt: Prompt | null): number[] {
    return prompt?.orderPositions ?? prompt?.targets ?? [];
}

/**
 * Samples uniformly from the `targetLists` that obey the order rule: a list neither repeats the
 * previous list nor starts at the position where that list ended.
 */
export function sampleInOrder(targetLists: number[][], previousPrompt: Prompt | null): number[] {
    const previousPositions = getOrderPositions(previousPrompt);
    const lastPosition = previousPositions.at(-1);

    return sampleItem(
        targetLists.filter(
            (targets) => targets[0] !== lastPosition && !isEqual(targets, previousPositions),
        ),
    );
}

export function sampleTargets(context: PromptContext): number[] {
    return sampleInOrder(listTargetLists(context), context.previousPrompt);
}

/** The first allowed position, or two at level 3, trying `preferredPositions` before the rest. */
export function selectExampleTargets(scope: PromptScope, preferredPositions: number[]): number[] {
    const candidatePositions = new Set([...preferredPositions, ...CLOCK_POSITIONS]);

    return [...candidatePositions]
        .filter((position) => scope.allowedPositions.includes(position))
        .slice(0, scope.level === 3 ? 2 : 1);
}
