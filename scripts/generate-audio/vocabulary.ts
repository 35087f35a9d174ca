/** The synthesizer input for each clip of one language. */
export type Vocabulary = {
    /** 1 to 12. */
    numbers: string[];
    /** The first half of a time, from 1 to 12. */
    hours: string[];
    /** The second half of a time, from 0 to 55 in steps of 5. It always follows the hour. */
    minutes: string[];
    /** The time that a prompt adds, by its length in minutes. */
    durations: Record<5 | 10 | 15 | 20 | 30, string>;
    /** January to December. */
    months: string[];
    plus: string;
    /** "Then". Without it, the pair 10, 2 sounds like 12 in Mandarin and Japanese. */
    pairSeparator: string;
    /** Only English has colours, because Simple Colours has no other language. */
    colours?: Record<string, string>;
};

export type Phrase = {
    key: string;
    text: string;
};

export function listPhrases(vocabulary: Vocabulary): Phrase[] {
    const { numbers, hours, minutes, durations, months, colours = {} } = vocabulary;

    return [
        ...numbers.map((text, index) => ({ key: `num_${index + 1}`, text })),
        ...hours.map((text, index) => ({ key: `hour_${index + 1}`, text })),
        ...minutes.map((text, index) => ({ key: `minute_${index * 5}`, text })),
        ...Object.entries(durations).map(([length, text]) => ({ key: `duration_${length}`, text })),
        ...months.map((text, index) => ({ key: `month_${index + 1}`, text })),
        ...Object.entries(colours).map(([colour, text]) => ({ key: `col_${colour}`, text })),
        { key: 'op_plus', text: vocabulary.plus },
        { key: 'word_then', text: vocabulary.pairSeparator },
    ];
}
