import range from 'lodash/range';

import { createEntry } from '@test/builders';

import { createReportDocument } from '.';

const TODAY = '2027-01-06';

const ENTRIES = [
    createEntry({
        startedAt: '2027-01-05T09:12:00+11:00',
        durationSec: 20,
        steps: 6,
        answerReveal: 'never',
    }),
    createEntry({ startedAt: '2027-01-01T16:05:00+11:00', durationSec: 90, note: 'Steady' }),
    createEntry({ startedAt: '2026-12-31T09:00:00+11:00', durationSec: 2730, steps: 940 }),
    createEntry({
        startedAt: '2026-11-15T09:00:00+11:00',
        intervalSec: 4.5,
        clockArea: 'front',
        note: 'Held the bench',
    }),
];

function extractText(html) {
    return html
        .replace(/<[^>]+>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim();
}

/** The text of each cell, for every table row in `html`. */
function extractRows(html) {
    return html
        .match(/<tr>.*?<\/tr>/gs)
        .map((row) => row.match(/<t[hd].*?<\/t[hd]>/gs).map(extractText));
}

describe('document', () => {
    it('is a PDF named after today', () => {
        const report = createReportDocument(ENTRIES, TODAY);

        expect(report).toMatchObject({
            fileName: 'progress-report-20270106.pdf',
            mimeType: 'application/pdf',
        });
    });

    it('gives the totals of the eight weeks in the email body', () => {
        const { body } = createReportDocument(ENTRIES, TODAY);

        expect(body).toContain('Last 8 weeks: 1,046 steps, 47 minutes, 3 sessions');
    });

    it('references no external resource', () => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        expect(content).not.toMatch(/src=|href=|url\(|@import|<script/);
    });

    it('sets the page margin in CSS', () => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        expect(content).toContain('@page { size: A4; margin: 40pt; }');
    });
});

describe('summary', () => {
    it.each([
        ['the period', '16 Nov 2026 to 6 Jan 2027'],
        ['the totals', '3 active days 1,046 steps 47 minutes 3 sessions'],
        ['how steps are counted', 'Steps are counted from prompts, not sensed.'],
    ])('states %s', (_subject, expectedText) => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        expect(extractText(content)).toContain(expectedText);
    });
});

describe('weeks', () => {
    it('gives days, minutes and steps by week across a year boundary', () => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        const rows = extractRows(content).map((cells) => cells.join(' | '));
        expect(rows.slice(0, 4)).toEqual([
            'Week of | 16 Nov | 23 Nov | 30 Nov | 7 Dec | 14 Dec | 21 Dec | 28 Dec | 4 Jan',
            'Active days | 0 | 0 | 0 | 0 | 0 | 0 | 2 | 1',
            'Minutes | 0 | 0 | 0 | 0 | 0 | 0 | 47 | &lt;1',
            'Steps | 0 | 0 | 0 | 0 | 0 | 0 | 1,040 | 6',
        ]);
    });

    it('draws bars in proportion to the duration', () => {
        const entries = [
            createEntry({ startedAt: '2027-01-05T09:00:00+11:00', durationSec: 300 }),
            createEntry({ startedAt: '2026-12-29T09:00:00+11:00', durationSec: 600 }),
        ];

        const { content } = createReportDocument(entries, TODAY);

        const heights = [...content.matchAll(/ height="(.+?)"/g)].map((match) => Number(match[1]));
        expect(heights).toEqual([1, 1, 1, 1, 1, 1, 84, 42]);
    });

    it('omits the chart when the weeks have no session', () => {
        const { content } = createReportDocument(ENTRIES, '2027-09-01');

        expect(content).not.toContain('<svg');
    });
});

describe('speed settings', () => {
    it('gives the clock area and answer setting of the first and latest sessions', () => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        expect(extractRows(content)).toContainEqual([
            'Clock Numbers Level 2 · Standing',
            '4.5 s on 15 Nov 2026 Front half · Answer straight away',
            '3.0 s on 5 Jan 2027 Whole clock · Answer never shown',
        ]);
    });

    it('makes no comparison for a single session', () => {
        const { content } = createReportDocument([createEntry()], '2027-03-26');

        expect(extractRows(content)).toContainEqual([
            'Clock Numbers Level 2 · Standing',
            '3.0 s on 26 Mar 2027 Whole clock · Answer straight away',
            'One session so far',
        ]);
    });

    it('orders the rows by challenge, level and mode', () => {
        const entries = [
            createEntry({ challengeId: 'opposites', level: 1 }),
            createEntry({ level: 2, mode: 'wheelchair' }),
            createEntry({ level: 2, mode: 'seated' }),
            createEntry({ level: 1 }),
        ];

        const { content } = createReportDocument(entries, '2027-03-26');

        const headings = extractRows(content).map(([heading]) => heading);
        expect(headings.slice(-4)).toEqual([
            'Clock Numbers Level 1 · Standing',
            'Clock Numbers Level 2 · Seated',
            'Clock Numbers Level 2 · Wheelchair',
            'Opposites Level 1 · Standing',
        ]);
    });

    it('omits a setting last used before the eight weeks', () => {
        const { content } = createReportDocument(ENTRIES, '2027-09-01');

        expect(extractText(content)).toContain('Speed setting No sessions in these weeks.');
    });
});

describe('notes', () => {
    it('dates a note and names its session', () => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        expect(extractRows(content)).toContainEqual([
            '1 Jan 2027, 4:05 pm Clock Numbers · Level 2',
            'Steady',
        ]);
    });

    it('omits a note from before the eight weeks', () => {
        const { content } = createReportDocument(ENTRIES, TODAY);

        expect(content).not.toContain('Held the bench');
    });

    it('escapes markup and keeps line breaks', () => {
        const entries = [createEntry({ note: '<b>knee</b> & hip\nsore' })];

        const { content } = createReportDocument(entries, '2027-03-26');

        expect(content).toContain('>&lt;b&gt;knee&lt;/b&gt; &amp; hip\nsore<');
    });

    it('includes all of 300 notes', () => {
        const entries = range(300).map(() => createEntry({ note: 'Wobbled' }));

        const { content } = createReportDocument(entries, '2027-03-26');

        expect(content.match(/Wobbled/g)).toHaveLength(300);
    });

    it.each(['', ' \n'])('says that there are none when the only note is %j', (note) => {
        const { content } = createReportDocument([createEntry({ note })], '2027-03-26');

        expect(content).toContain('No notes in these weeks.');
    });
});
