import escape from 'lodash/escape';

import { formatInteger } from '../../format';
import { formatDayAndMonth } from '../dates';
import type { RangeTotals } from '../progress';
import { formatMinutes } from '../totals';

/** In the units of the chart's `viewBox`. */
const COLUMN_WIDTH = 72;
const BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 1;
const MAX_BAR_HEIGHT = 84;
const CHART_HEIGHT = 104;
const LABEL_GAP = 6;

function renderBar({ durationSec }: RangeTotals, index: number, maxDurationSec: number): string {
    const centerX = (index + 0.5) * COLUMN_WIDTH;
    const height = Math.max(MIN_BAR_HEIGHT, (durationSec / maxDurationSec) * MAX_BAR_HEIGHT);
    const x = centerX - BAR_WIDTH / 2;
    const y = CHART_HEIGHT - height;

    return `
        <rect x="${x}" y="${y}" width="${BAR_WIDTH}" height="${height}" rx="6"/>
        <text x="${centerX}" y="${y - LABEL_GAP}">${escape(formatMinutes(durationSec))}</text>`;
}

/** SVG fills are printed even when CSS backgrounds are not. */
function renderChart(weeks: RangeTotals[]): string {
    const maxDurationSec = Math.max(...weeks.map((week) => week.durationSec));
    if (maxDurationSec === 0) {
        return '';
    }
    const viewBox = `0 0 ${weeks.length * COLUMN_WIDTH} ${CHART_HEIGHT}`;
    const bars = weeks.map((week, index) => renderBar(week, index, maxDurationSec));

    return `
        <figure>
            <figcaption>Minutes<br>each week</figcaption>
            <svg aria-hidden="true" viewBox="${viewBox}">${bars.join('')}</svg>
        </figure>`;
}

export function renderWeeksSection(weeks: RangeTotals[]): string {
    const headings = weeks.map((week) => `<th>${formatDayAndMonth(week.firstDate)}</th>`);

    function renderRow(label: string, formatValue: (week: RangeTotals) => string): string {
        const cells = weeks.map((week) => `<td>${escape(formatValue(week))}</td>`);
        return `<tr><th scope="row">${label}</th>${cells.join('')}</tr>`;
    }

    return `
        <section class="weeks">
            <h2>Week by week</h2>
            <p>Weeks run from Monday to Sunday. The last one is still in progress.</p>
            ${renderChart(weeks)}
            <table>
                <thead><tr><th>Week of</th>${headings.join('')}</tr></thead>
                <tbody>
                    ${renderRow('Active days', (week) => formatInteger(week.activeDayCount))}
                    ${renderRow('Minutes', (week) => formatMinutes(week.durationSec))}
                    ${renderRow('Steps', (week) => formatInteger(week.steps))}
                </tbody>
            </table>
        </section>`;
}
