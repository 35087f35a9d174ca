import { z } from 'zod';

import type { LogEntry } from '@/domain/activity/log-entry';
import { CHALLENGES } from '@/domain/challenges/catalog';
import type { StoredSettings } from '@/domain/challenges/resolve-settings';
import type { NumberRange } from '@/domain/number-range';
import { APPEARANCES, DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import {
    ANSWER_REVEALS,
    CLOCK_AREAS,
    COUNTDOWN_SECONDS,
    DEFAULT_SETTINGS,
    DURATION_MIN_RANGE,
    INTERVAL_SEC_RANGE,
    LANGUAGES,
    LEVELS,
    MODES,
    REST_SCHEDULES,
    VOLUME_RANGE,
} from '@/domain/settings';

function createRangeSchema({ min, max, step }: NumberRange): z.ZodNumber {
    return z.number().min(min).max(max).multipleOf(step);
}

const timestampSchema = z.iso.datetime({ offset: true });
const countSchema = z.int().nonnegative();

const sharedFields = {
    challengeId: z.enum(CHALLENGES.map((challenge) => challenge.id)),
    level: z.literal(LEVELS),
    mode: z.enum(MODES),
    clockArea: z.enum(CLOCK_AREAS).default(DEFAULT_SETTINGS.clockArea),
    answerReveal: z.enum(ANSWER_REVEALS).default(DEFAULT_SETTINGS.answerReveal),
};

export const logEntrySchema: z.ZodType<LogEntry> = z.object({
    ...sharedFields,
    id: z.string(),
    startedAt: timestampSchema,
    durationSec: countSchema,
    steps: countSchema,
    prompts: countSchema,
    intervalSec: z.number().positive(),
    note: z.string(),
    createdAt: z.string(),
});

export const settingsSchema: z.ZodType<StoredSettings> = z.object({
    ...sharedFields,
    intervalSec: createRangeSchema(INTERVAL_SEC_RANGE),
    durationMin: createRangeSchema(DURATION_MIN_RANGE),
    language: z.enum(LANGUAGES).default(DEFAULT_SETTINGS.language),
    volume: createRangeSchema(VOLUME_RANGE).default(DEFAULT_SETTINGS.volume),
    countdownSec: z.literal(COUNTDOWN_SECONDS).default(DEFAULT_SETTINGS.countdownSec),
    restSchedule: z.enum(REST_SCHEDULES).default(DEFAULT_SETTINGS.restSchedule),
    updatedAt: timestampSchema,
});

export const preferencesSchema: z.ZodType<Preferences> = z.object({
    appearance: z.enum(APPEARANCES).default(DEFAULT_PREFERENCES.appearance),
    isVibrationEnabled: z.boolean().default(DEFAULT_PREFERENCES.isVibrationEnabled),
    playsInSilentMode: z.boolean().default(DEFAULT_PREFERENCES.playsInSilentMode),
});
