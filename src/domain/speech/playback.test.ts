import { createSpeechSequence, getFastestSpokenIntervalSec } from './playback';
import { getChallenge } from '../challenges/catalog';

jest.mock('./clip-durations.json', () => ({
    'en/num_3': 1050,
    'en/num_6': 900,
    'en/num_9': 900,
    'en/num_12': 900,
    'en/word_then': 820,
    'de/num_3': 700,
}));

it.each([
    [['num_3'], 4, 1],
    [['num_3'], 1, 1.5],
    [['num_3', 'num_6'], 1, 2],
])('plays %j in an interval of %d s at rate %d', (audioKeys, intervalSec, expectedRate) => {
    const sequence = createSpeechSequence({ text: '', audioKeys }, 'en', intervalSec);

    expect(sequence.rate).toBeCloseTo(expectedRate);
});

it('falls back to English for a clip that is missing in the chosen language', () => {
    const sequence = createSpeechSequence({ text: '', audioKeys: ['num_3', 'num_6'] }, 'de', 4);

    expect(sequence.clipIds).toEqual(['de/num_3', 'en/num_6']);
});

it('includes the gaps between clips in the fastest spoken interval', () => {
    // The longest pair lasts 1,385 ms at rate 2, and 1,505 ms with its two gaps.
    const settings = { level: 3, clockArea: 'whole', language: 'en' } as const;

    expect(getFastestSpokenIntervalSec(getChallenge('clock-numbers'), settings)).toBe(2);
});
