import type { Vocabulary } from '../vocabulary';

// Phonemes: eSpeak NG stresses the first syllable of "minuten", and lengthens that of "precies".
const MINUTEN = "[[min'yt@n]]";
const PRECIES = "[[pr@s'is]]";

export const DUTCH: Vocabulary = {
    // Without its accents, "één" is the unstressed article.
    numbers: [
        'één',
        'twee',
        'drie',
        'vier',
        'vijf',
        'zes',
        'zeven',
        'acht',
        'negen',
        'tien',
        'elf',
        'twaalf',
    ],
    hours: [
        'één uur',
        'twee uur',
        'drie uur',
        'vier uur',
        'vijf uur',
        'zes uur',
        'zeven uur',
        'acht uur',
        'negen uur',
        'tien uur',
        'elf uur',
        'twaalf uur',
    ],
    // eSpeak NG stresses compound numbers correctly only when they are digits.
    minutes: [PRECIES, '5', '10', '15', '20', '25', '30', '35', '40', '45', '50', '55'],
    durations: {
        5: `vijf ${MINUTEN}`,
        10: `tien ${MINUTEN}`,
        15: `15 ${MINUTEN}`,
        20: `twintig ${MINUTEN}`,
        30: `dertig ${MINUTEN}`,
    },
    months: [
        'januari',
        'februari',
        'maart',
        'april',
        'mei',
        'juni',
        'juli',
        'augustus',
        'september',
        'oktober',
        'november',
        'december',
    ],
    plus: 'plus',
    pairSeparator: 'dan',
};
