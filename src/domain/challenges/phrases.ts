import type { Mode } from '../settings';
import type { PromptScope, Question } from './types';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export const MODE_VERBS: Record<Mode, string> = {
    standing: 'step',
    seated: 'reach',
    wheelchair: 'roll',
};

export function getNumberWord(position: number): string {
    return NUMBER_WORDS[position - 1];
}

/** Without `word_then`, the pair 10, 2 is heard as 12 in Mandarin and Japanese. */
export function joinAudioKeys(keys: string[], separatorKey = 'word_then'): string[] {
    return keys.flatMap((key, index) => (index === 0 ? [key] : [separatorKey, key]));
}

export function joinInOrder(items: (string | number)[]): string {
    return items.join(', then ');
}

export function createNumberQuestion(numbers: number[]): Question {
    return {
        text: numbers.join(', '),
        audioKeys: joinAudioKeys(numbers.map((number) => `num_${number}`)),
    };
}

/** `destination` is a noun phrase, such as `the number`. */
export function createInstructions(destination: string, suffix = ''): Record<Mode, string> {
    return {
        standing: `Step to ${destination} with your nearer foot, then return to the centre.${suffix}`,
        seated: `Reach towards ${destination} with the nearer hand, then sit tall again.${suffix}`,
        wheelchair: `Turn to face ${destination}, roll out, then return. 12 stays where you first faced.${suffix}`,
    };
}

/** The level caption of a challenge whose level 3 is a pair of targets. */
export function describePairLevel(scope: PromptScope, pluralNoun = 'numbers'): string {
    if (scope.level === 3) {
        return 'Two steps in each interval';
    }
    const positionCount = scope.allowedPositions.length;
    return positionCount === 12 ? `All 12 ${pluralNoun}` : `Uses ${positionCount} ${pluralNoun}`;
}
