import { parse } from 'papaparse';

import { createEntry } from '@test/builders';

import { createCsv, createLogDocument } from './csv';

function readFirstRow(note: string) {
    return parse(createCsv([createEntry({ note })])).data[1];
}

it('starts with a byte-order mark', () => {
    expect(createCsv([createEntry()])[0]).toBe('\uFEFF');
});

it('writes the header unquoted', () => {
    const [header] = createCsv([createEntry()]).slice(1).split('\r\n');

    expect(header).toBe('date,challenge,level,interval_sec,mode,duration_sec,steps,prompts,note');
});

it('writes a row in which only the note is quoted', () => {
    const entry = createEntry({ challengeId: 'clock-times', intervalSec: 2.5, steps: 200 });

    const [, row] = createCsv([entry]).split('\r\n');

    expect(row).toBe('2027-03-26T09:12:00+11:00,Clock Times,2,2.5,standing,300,200,100,""');
});

it('writes the oldest row first', () => {
    const csv = createCsv([createEntry({ note: 'newer' }), createEntry({ note: 'older' })]);

    expect(parse(csv, { header: true }).data).toMatchObject([{ note: 'older' }, { note: 'newer' }]);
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
