import type { Vocabulary } from '../vocabulary';

/** The numbers and hours of two morae, which are too short at the normal speaking rate. */
export const JAPANESE_SHORT_WORDS = [
    '1',
    'ニー',
    '3',
    '4',
    'ゴー',
    '6',
    '7',
    '8',
    '9',
    '10',
    '2時',
    '4時',
    '5時',
    '9時',
];

export const JAPANESE: Vocabulary = {
    // The digits 2 and 5 are one short mora each, so they are written with a long vowel.
    numbers: ['1', 'ニー', '3', '4', 'ゴー', '6', '7', '8', '9', '10', '11', '12'],
    hours: ['1時', '2時', '3時', '4時', '5時', '6時', '7時', '8時', '9時', '10時', '11時', '12時'],
    minutes: [
        'ちょうど',
        '5分',
        '10分',
        '15分',
        '20分',
        '25分',
        '30分',
        '35分',
        '40分',
        '45分',
        '50分',
        '55分',
    ],
    durations: { 5: '5分', 10: '10分', 15: '15分', 20: '20分', 30: '30分' },
    months: ['1月', '2月', '3月', '4月', '5月', '6月', '7月', '8月', '9月', '10月', '11月', '12月'],
    plus: '足す',
    pairSeparator: '次に',
};
