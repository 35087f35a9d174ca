import type { NumberRange } from './number-range';

export const LEVELS = [1, 2, 3] as const;
export const MODES = ['standing', 'seated', 'wheelchair'] as const;
export const LANGUAGES = ['en', 'zh', 'ja', 'fr', 'de', 'es', 'nl'] as const;
export const CLOCK_AREAS = ['whole', 'front', 'back', 'right', 'left'] as const;
export const ANSWER_REVEALS = ['immediate', 'halfway', 'never'] as const;
export const COUNTDOWN_SECONDS = [3, 10, 20] as const;
/** Each id other than `none` is `<work seconds>/<rest seconds>`. */
export const REST_SCHEDULES = ['none', '20/20', '60/30', '120/60'] as const;

export type Level = (typeof LEVELS)[number];
export type Mode = (typeof MODES)[number];
export type Language = (typeof LANGUAGES)[number];
export type ClockArea = (typeof CLOCK_AREAS)[number];
export type AnswerReveal = (typeof ANSWER_REVEALS)[number];
export type CountdownSec = (typeof COUNTDOWN_SECONDS)[number];
export type RestSchedule = (typeof REST_SCHEDULES)[number];

export const INTERVAL_SEC_RANGE: NumberRange = { min: 1, max: 10, step: 0.5 };
export const DURATION_MIN_RANGE: NumberRange = { min: 1, max: 60, step: 1 };
export const VOLUME_RANGE: NumberRange = { min: 0, max: 100, step: 1 };

export type ChallengeSettings = {
    intervalSec: number;
    level: Level;
    durationMin: number;
    mode: Mode;
    language: Language;
    volume: number;
    clockArea: ClockArea;
    answerReveal: AnswerReveal;
    countdownSec: CountdownSec;
    restSchedule: RestSchedule;
};

export const DEFAULT_SETTINGS: ChallengeSettings = {
    intervalSec: 4,
    level: 1,
    durationMin: 2,
    mode: 'standing',
    language: 'en',
    volume: 100,
    clockArea: 'whole',
    answerReveal: 'immediate',
    countdownSec: 3,
    restSchedule: 'none',
};
