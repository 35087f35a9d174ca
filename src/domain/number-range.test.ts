import { parseTypedNumber } from './number-range';

const RANGE = { min: 1, max: 10, step: 0.5 };
const PREVIOUS_VALUE = 4;

it.each([
    ['2.5', 2.5, null],
    ['2,5', 2.5, null],
    [' 2.5 ', 2.5, null],
    ['２．５', 2.5, null],
    ['2。5', 2.5, null],
    ['٢٫٥', 2.5, null],
    ['۲٫۵', 2.5, null],
    ['03', 3, null],
    ['3.', 3, null],
    ['0.2', 1, 'clamped'],
    ['.5', 1, 'clamped'],
    ['-3', 1, 'clamped'],
    ['10.1', 10, 'clamped'],
    ['2.3', 2.5, 'rounded'],
    ['2.2', 2, 'rounded'],
    ['', 4, 'restored'],
    ['fast', 4, 'restored'],
    ['1.2.3', 4, 'restored'],
    ['0x5', 4, 'restored'],
    ['Infinity', 4, 'restored'],
])('parses %j as %d with correction %s', (text, value, correction) => {
    expect(parseTypedNumber(text, RANGE, PREVIOUS_VALUE)).toEqual({ value, correction });
});
