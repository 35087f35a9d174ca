import dayjs, { type Dayjs } from 'dayjs';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { sortNewestFirst, type LogEntry } from '@/domain/activity/log-entry';
import { MAIN_CHALLENGES, getChallenge } from '@/domain/challenges/catalog';
import { getDefaultSettings, type StoredSettings } from '@/domain/challenges/resolve-settings';
import { getPromptScope } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import { LEVELS, MODES, type ChallengeSettings } from '@/domain/settings';

const HISTORY_DAY_COUNT = 84;
/** Of every 11 days, these have no session. The cycle moves the gaps through the week. */
const INACTIVE_CYCLE_DAYS = [2, 5, 6, 9];
const SECOND_CHALLENGE_IDS = ['clock-times', 'simple-colours', 'months', 'clock-sums'];

const NOTES_BY_DAYS_AGO: Record<number, string> = {
    1: 'Stepping back to 6 felt steadier.\nOne hand on the bench',
    8: 'No hands for the first two minutes',
    19: 'Left knee a little stiff, so kept the steps short',
    30: 'Wobbled once going to 7',
    47: 'First try with all twelve numbers',
    73: 'Held the bench all the way through',
};

function createEntry(
    challenge: Challenge,
    startedAt: Dayjs,
    changes: Partial<ChallengeSettings>,
    note = '',
): LogEntry {
    const settings = { ...getDefaultSettings(challenge), ...changes };
    const { level, intervalSec, mode, clockArea, answerReveal } = settings;
    const durationSec = settings.durationMin * 60;
    const prompts = Math.floor(durationSec / intervalSec);
    const { targets } = challenge.createExample(getPromptScope(challenge, level, clockArea), '');

    return {
        id: `sample-${startedAt.unix()}`,
        challengeId: challenge.id,
        startedAt: startedAt.format(),
        durationSec,
        steps: prompts * targets.length,
        prompts,
        level,
        intervalSec,
        mode,
        clockArea,
        answerReveal,
        note,
        createdAt: startedAt.add(durationSec, 'second').format(),
    };
}

function createDayEntries(daysAgo: number): LogEntry[] {
    const startedAt =
        daysAgo === 0
            ? dayjs().subtract(20, 'minute')
            : dayjs()
                  .subtract(daysAgo, 'day')
                  .hour(9)
                  .minute((daysAgo * 17) % 45);
    const weekIndex = Math.floor((HISTORY_DAY_COUNT - 1 - daysAgo) / 7);

    const mainEntry = createEntry(
        getChallenge('clock-numbers'),
        startedAt,
        {
            level: daysAgo <= 47 ? 2 : 1,
            intervalSec: 4.5 - Math.floor(weekIndex / 3) * 0.5,
            durationMin: 2 + Math.floor(weekIndex / 3),
            clockArea: weekIndex < 3 ? 'front' : 'whole',
        },
        NOTES_BY_DAYS_AGO[daysAgo],
    );
    if (weekIndex < 3 || daysAgo % 3 === 2) {
        return [mainEntry];
    }

    const secondEntry = createEntry(
        getChallenge(SECOND_CHALLENGE_IDS[daysAgo % SECOND_CHALLENGE_IDS.length]),
        startedAt.subtract(7, 'minute'),
        { intervalSec: weekIndex < 8 ? 6 : 5, durationMin: 3 },
    );
    return [mainEntry, secondEntry];
}

/** Twelve weeks that end today, in which sessions become longer and faster. */
export function createHistory(): LogEntry[] {
    return range(HISTORY_DAY_COUNT)
        .filter((daysAgo) => !INACTIVE_CYCLE_DAYS.includes(daysAgo % 11))
        .flatMap(createDayEntries);
}

/** About four sessions a day, newest first, across the main challenges, levels and modes. */
export function createLargeHistory(entryCount: number): LogEntry[] {
    const latestStart = dayjs().subtract(20, 'minute');
    const notes = Object.values(NOTES_BY_DAYS_AGO);

    return range(entryCount).map((index) =>
        createEntry(
            MAIN_CHALLENGES[index % MAIN_CHALLENGES.length],
            latestStart.subtract(index * 347, 'minute'),
            {
                level: LEVELS[index % LEVELS.length],
                mode: MODES[Math.floor(index / 100) % MODES.length],
                intervalSec: 2 + (index % 7) * 0.5,
                durationMin: 3 + (index % 13),
            },
            index % 17 === 0 ? notes[index % notes.length] : '',
        ),
    );
}

/** For each challenge in `entries`, the settings of its latest entry. */
export function getLastUsedSettings(entries: LogEntry[]): StoredSettings[] {
    return uniqBy(sortNewestFirst(entries), 'challengeId').map((entry) => ({
        ...getDefaultSettings(getChallenge(entry.challengeId)),
        challengeId: entry.challengeId,
        level: entry.level,
        intervalSec: entry.intervalSec,
        durationMin: entry.durationSec / 60,
        updatedAt: entry.startedAt,
    }));
}
