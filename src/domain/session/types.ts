import type { Prompt } from '../challenges/types';
import type { ChallengeSettings } from '../settings';

export type CountdownType = 'start' | 'resume' | 'rest';

/** How far an uncounted prompt had run when the current phase started. */
type PromptProgress = {
    remainingMs: number;
    longestShowingMs: number;
};

/**
 * A session is a sequence of phases: a countdown, one showing of a prompt, or the remainder after
 * the last prompt. Times are whole milliseconds on the monotonic clock.
 */
export type Session = {
    /** Becomes the id of the log entry. */
    id: string;
    challengeId: string;
    settings: ChallengeSettings;
    startedAt: string;
    state: 'countdown' | 'running' | 'paused' | 'finished' | 'discarded';
    /** The type of the current or most recent countdown. */
    countdownType: CountdownType;
    phaseStartMs: number;
    deadlineMs: number;
    /** Active time before `phaseStartMs` while running, and all active time otherwise. */
    activeMs: number;
    activeMsAtLastRest: number;
    promptCount: number;
    stepCount: number;
    currentPrompt: Prompt | null;
    /** Null when no prompt is in progress: `currentPrompt` is then absent or already counted. */
    promptProgress: PromptProgress | null;
    /** Created one prompt ahead, so that its audio can be preloaded. */
    nextPrompt: Prompt;
};

export type PromptFactory = (previousPrompt: Prompt | null) => Prompt;
