import type { ColourSegment } from '../colours';
import type { ChallengeSettings, Level, Mode } from '../settings';

/** What the user sees and hears. */
export type Question = {
    text: string;
    audioKeys: string[];
    /** `stay` tells the user not to move. */
    variant?: 'stay';
    /** The colours that the prompt panel takes, in stepping order. */
    colours?: ColourSegment[];
    /** Replaces `tone_prompt` when the interval is too short for speech. */
    toneKey?: string;
};

export type Prompt = Question & {
    /** Clock positions in stepping order. Each counts as one step. */
    targets: number[];
    /** The positions that the next prompt's order rule follows, when they are not `targets`. */
    orderPositions?: number[];
    /** Replaces the challenge's `promptCaptions` for this prompt. */
    caption?: string;
    /** Shown during a rest or a resume countdown that leads to this prompt. */
    countdownCaption?: string;
};

export type PromptScope = {
    level: Level;
    /** The positions of this level that lie in the chosen clock area. There are at least three. */
    allowedPositions: number[];
};

export type PromptContext = PromptScope & { previousPrompt: Prompt | null };

type WorkedExample = { targets: number[]; sentence: string };

/** A small dial on a grid from -36 to 36. */
export type ChallengeGlyph = {
    markedPositions: number[];
    text?: string;
    strokePath?: string;
};

export type Challenge = {
    id: string;
    name: string;
    description: string;
    hasAudioOptions: boolean;
    maxLevel: Level;
    dialType: 'numbers' | 'colours';
    /** The icon of a challenge with a numbers dial. A colours dial is its own icon. */
    glyph?: ChallengeGlyph;
    defaults: Partial<ChallengeSettings>;
    instructions: Record<Mode, string>;
    /** Shown under every prompt. */
    promptCaptions?: Record<Mode, string>;
    /** Replaces `1st` and `2nd` on the dial. */
    targetLabels?: Partial<Record<Mode, string[]>>;
    describeLevel(scope: PromptScope): string;
    /** Every question that `createPrompt` can ask, for sizing the text and timing the speech. */
    listQuestions(scope: PromptScope): Question[];
    createPrompt(context: PromptContext): Prompt;
    /** `verb` is the lower-case movement of the chosen mode, such as `step`. */
    createExample(scope: PromptScope, verb: string): WorkedExample;
};
