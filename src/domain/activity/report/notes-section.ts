import escape from 'lodash/escape';

import { getChallenge } from '../../challenges/catalog';
import { formatShortDate, formatTimeOfDay } from '../dates';
import { getEntryDate, type LogEntry } from '../log-entry';

const EMPTY_MESSAGE = '<p>No notes in these weeks.</p>';

function renderRow(entry: LogEntry): string {
    return `
        <tr>
            <th scope="row">
                ${formatShortDate(getEntryDate(entry))}, ${formatTimeOfDay(entry.startedAt)}
                <small>${getChallenge(entry.challengeId).name} · Level ${entry.level}</small>
            </th>
            <td dir="auto">${escape(entry.note)}</td>
        </tr>`;
}

function renderTable(entries: LogEntry[]): string {
    return `
        <table>
            <thead><tr><th>Session</th><th>In the user’s words</th></tr></thead>
            <tbody>${entries.map(renderRow).join('')}</tbody>
        </table>`;
}

export function renderNotesSection(entries: LogEntry[]): string {
    const entriesWithNotes = entries.filter((entry) => entry.note.trim() !== '');

    return `
        <section class="notes">
            <h2>Notes</h2>
            ${entriesWithNotes.length > 0 ? renderTable(entriesWithNotes) : EMPTY_MESSAGE}
        </section>`;
}
