import { parse } from 'papaparse';

import { createEntry } from '@test/builders';

import { createCsv, createLogDocument } from './csv';

function readFirstRow(note: string) {
    return parse(createCsv([createEntry({ note })])).data[1];
}

it('writes a byte-order mark, an unquoted header, quoted notes and CRLF, oldest row first', () => {
    const entries = [
        createEntry({ startedAt: '2027-03-26T09:12:00+11:00', intervalSec: 2.5, note: 'steady' }),
        createEntry({ startedAt: '2027-03-25T18:00:00-07:00', challengeId: 'clock-times' }),
    ];

    expect(createCsv(entries)).toBe(
        '\uFEFFdate,challenge,level,interval_sec,mode,duration_sec,steps,prompts,note\r\n' +
            '2027-03-25T18:00:00-07:00,Clock Times,2,3,standing,300,100,100,""\r\n' +
            '2027-03-26T09:12:00+11:00,Clock Numbers,2,2.5,standing,300,100,100,"steady"',
    );
});

it.each(['left, then "right"', 'first line\nsecond line', 'a\r\nb', '膝が痛い – café', ' 🙂 '])(
    'returns the note %j unchanged as the last of nine fields',
    (note) => {
        expect(readFirstRow(note).slice(8)).toEqual([note]);
    },
);

it.each(['=1+1', '+2 reps', '-3 kg', '@home', '\t=1', '=SUM(A1)\nsecond line'])(
    'prefixes the formula-like note %j with an apostrophe',
    (note) => {
        expect(readFirstRow(note)[8]).toBe(`'${note}`);
    },
);

it('names the file after the local date', () => {
    expect(createLogDocument([createEntry()], '2027-03-06').fileName).toBe(
        'activity-log-20270306.csv',
    );
});
