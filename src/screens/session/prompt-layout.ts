import clamp from 'lodash/clamp';

import type { Question } from '@/domain/challenges/types';

import { getTextWidthEm } from './text-width';

export type PromptLayout = {
    /** The height of the area that holds the prompt's text. */
    height: number;
    fontSize: number;
    lineCount: 1 | 2;
};

/** The width of the hand icon and the word beside a `stay` prompt. */
export const STAY_SIGN_WIDTH = 96;

const MAX_WIDTH = 430;
const MIN_FONT_SIZE = 56;
const SIDE_MARGIN = 16;
/** Digits are 0.73 em tall, so a line needs less height than its font size. */
const DIGIT_LINE_HEIGHT_EM = 0.85;
/** A pair has a comma, which descends below the digits. */
const PAIR_LINE_HEIGHT_EM = 1.2;
const MAX_FONT_SIZE = 176;
const DOUBLE_LINE_HEIGHT_EM = 2.3;

/** Breaks a pair after its comma, and a sum before its last term. */
export function splitPromptText(text: string, lineCount: 1 | 2): string[] {
    return lineCount === 1
        ? [text]
        : text
              .replace(', ', ',\n')
              .replace(/ (\+[^+]*)$/, '\n$1')
              .split('\n');
}

function getWidestLineEm(questions: Question[], lineCount: 1 | 2): number {
    const lines = new Set(questions.flatMap(({ text }) => splitPromptText(text, lineCount)));
    return Math.max(...[...lines].map(getTextWidthEm));
}

/** The largest layout that fits all `questions`, so that the size is constant through a session. */
export function getPromptLayout(
    questions: Question[],
    screenSize: { width: number; height: number },
): PromptLayout {
    const height = Math.round(clamp(screenSize.height * 0.19, 136, 176));
    const signWidth = questions.some(({ variant }) => variant === 'stay') ? STAY_SIGN_WIDTH : 0;
    const width = Math.min(screenSize.width, MAX_WIDTH) - 2 * SIDE_MARGIN - signWidth;

    const hasPair = questions.some(({ text }) => text.includes(','));
    const singleLineSize = Math.min(
        width / getWidestLineEm(questions, 1),
        height / (hasPair ? PAIR_LINE_HEIGHT_EM : DIGIT_LINE_HEIGHT_EM),
        MAX_FONT_SIZE,
    );
    // Each colour of a pair has its own half of the panel, and so its own line.
    const hasColourPair = hasPair && questions.some(({ colours }) => colours);
    if (singleLineSize >= MIN_FONT_SIZE && !hasColourPair) {
        return { height, fontSize: Math.floor(singleLineSize), lineCount: 1 };
    }

    // On the narrowest phones, the minimum size extends into the side margins.
    const doubleLineSize = clamp(
        width / getWidestLineEm(questions, 2),
        MIN_FONT_SIZE,
        height / DOUBLE_LINE_HEIGHT_EM,
    );
    return { height, fontSize: Math.floor(doubleLineSize), lineCount: 2 };
}
