import sortBy from 'lodash/sortBy';

import { getChallenge } from '../../challenges/catalog';
import { formatInterval } from '../../format';
import { ANSWER_REVEAL_PHRASES, CLOCK_AREA_NAMES, MODE_NAMES } from '../../labels';
import { formatShortDate, type DateRange } from '../dates';
import { getEntryDate, type LogEntry } from '../log-entry';
import type { SpeedSetting } from '../progress';

const EMPTY_MESSAGE = '<p>No sessions in these weeks.</p>';

function renderSession(entry: LogEntry): string {
    return `
        <strong>${formatInterval(entry.intervalSec)}</strong>
        on ${formatShortDate(getEntryDate(entry))}
        <small>
            ${CLOCK_AREA_NAMES[entry.clockArea]} · ${ANSWER_REVEAL_PHRASES[entry.answerReveal]}
        </small>`;
}

function renderRow({ firstEntry, latestEntry }: SpeedSetting): string {
    const { challengeId, level, mode } = latestEntry;

    return `
        <tr>
            <th scope="row">
                ${getChallenge(challengeId).name}
                <small>Level ${level} · ${MODE_NAMES[mode]}</small>
            </th>
            <td>${renderSession(firstEntry)}</td>
            <td>${firstEntry === latestEntry ? 'One session so far' : renderSession(latestEntry)}</td>
        </tr>`;
}

function renderTable(speedSettings: SpeedSetting[]): string {
    const sortedSettings = sortBy(
        speedSettings,
        ({ latestEntry }) => getChallenge(latestEntry.challengeId).name,
        ({ latestEntry }) => latestEntry.level,
        ({ latestEntry }) => latestEntry.mode,
    );

    return `
        <p>
            The time between prompts, as chosen by the user: a setting, not a measurement. Shorter
            is faster. Each row is one challenge, level and mode used in these weeks; its first
            session may be older.
        </p>
        <table>
            <thead><tr><th>Challenge</th><th>First session</th><th>Latest session</th></tr></thead>
            <tbody>${sortedSettings.map(renderRow).join('')}</tbody>
        </table>`;
}

/** Omits the settings last used before `period`. The rest keep the figures shown on Progress. */
export function renderSpeedSection(speedSettings: SpeedSetting[], period: DateRange): string {
    const recentSettings = speedSettings.filter(
        ({ latestEntry }) => getEntryDate(latestEntry) >= period.firstDate,
    );

    return `
        <section>
            <h2>Speed setting</h2>
            ${recentSettings.length > 0 ? renderTable(recentSettings) : EMPTY_MESSAGE}
        </section>`;
}
