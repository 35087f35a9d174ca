import { formatLongDate, formatShortDate } from '../dates';
import type { ExportDocument } from '../export-document';
import type { LogEntry } from '../log-entry';
import { WEEK_COUNT, getProgress, type Progress } from '../progress';
import { describePeriod, filterByDate } from '../totals';
import { renderNotesSection } from './notes-section';
import { renderSpeedSection } from './speed-section';
import { STYLESHEET } from './stylesheet';
import { renderSummarySection } from './summary-section';
import { renderWeeksSection } from './weeks-section';

const TITLE = 'Stepdial progress report';
const PERIOD_LABEL = `Last ${WEEK_COUNT} weeks`;

function renderReport(entries: LogEntry[], progress: Progress, today: string): string {
    const { period, weeks, speedSettings } = progress;

    return `<!DOCTYPE html>
        <html lang="en-GB">
            <head>
                <meta charset="utf-8">
                <meta name="viewport" content="width=device-width, initial-scale=1">
                <title>${TITLE}</title>
                <style>${STYLESHEET}</style>
            </head>
            <body>
                <header>
                    <h1>${TITLE}</h1>
                    <p>
                        <strong>${PERIOD_LABEL}</strong><br>
                        ${formatShortDate(period.firstDate)} to ${formatShortDate(today)}
                    </p>
                </header>
                ${renderSummarySection(period)}
                ${renderWeeksSection(weeks)}
                ${renderSpeedSection(speedSettings, period)}
                ${renderNotesSection(filterByDate(entries, period))}
            </body>
        </html>`;
}

/** `entries` is newest first. */
export function createReportDocument(entries: LogEntry[], today: string): ExportDocument {
    const progress = getProgress(entries, today);

    return {
        fileName: `progress-report-${today.replaceAll('-', '')}.pdf`,
        mimeType: 'application/pdf',
        content: renderReport(entries, progress, today),
        subject: `${TITLE}, ${formatLongDate(today)}`,
        body: [
            `My ${TITLE} is attached.`,
            '',
            describePeriod({ label: PERIOD_LABEL, totals: progress.period }),
            '',
            'Steps are counted from prompts, not sensed.',
        ].join('\n'),
    };
}
