import { formatInterval } from './format';
import type {
    AnswerReveal,
    ChallengeSettings,
    ClockArea,
    Language,
    Mode,
    RestSchedule,
} from './settings';

export const MODE_NAMES: Record<Mode, string> = {
    standing: 'Standing',
    seated: 'Seated',
    wheelchair: 'Wheelchair',
};

export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    zh: 'Mandarin',
    ja: 'Japanese',
    fr: 'French',
    de: 'German',
    es: 'Spanish',
    nl: 'Dutch',
};

export const CLOCK_AREA_NAMES: Record<ClockArea, string> = {
    whole: 'Whole clock',
    front: 'Front half',
    back: 'Back half',
    right: 'Right half',
    left: 'Left half',
};

export const ANSWER_REVEAL_NAMES: Record<AnswerReveal, string> = {
    immediate: 'Straight away',
    halfway: 'Halfway',
    never: 'Never',
};

/** The same choices, worded for a list in which no "Show the answer" label precedes them. */
export const ANSWER_REVEAL_PHRASES: Record<AnswerReveal, string> = {
    immediate: 'Answer straight away',
    halfway: 'Answer halfway',
    never: 'Answer never shown',
};

export const REST_SCHEDULE_NAMES: Record<RestSchedule, string> = {
    none: 'None',
    '20/20': '20 s on, 20 s off',
    '60/30': '1 min on, 30 s off',
    '120/60': '2 min on, 1 min off',
};

/** Level, interval and length, followed by each other setting that differs from `defaults`. */
export function describeSettings(
    settings: ChallengeSettings,
    defaults: ChallengeSettings,
    separator = ' · ',
): string {
    const optionalParts: [keyof ChallengeSettings, string][] = [
        ['mode', MODE_NAMES[settings.mode]],
        ['language', LANGUAGE_NAMES[settings.language]],
        ['volume', `Volume ${settings.volume}`],
        ['clockArea', CLOCK_AREA_NAMES[settings.clockArea]],
        ['answerReveal', ANSWER_REVEAL_PHRASES[settings.answerReveal]],
        ['countdownSec', `${settings.countdownSec} s to get ready`],
        ['restSchedule', REST_SCHEDULE_NAMES[settings.restSchedule]],
    ];
    const changedParts = optionalParts
        .filter(([field]) => settings[field] !== defaults[field])
        .map(([, text]) => text);

    return [
        `Level ${settings.level}`,
        formatInterval(settings.intervalSec),
        `${settings.durationMin} min`,
        ...changedParts,
    ].join(separator);
}
