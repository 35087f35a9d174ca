export const PROMPT_LETTER_SPACING_EM = -0.04;

/** Advance widths of Inter ExtraBold in em, each rounded up to the widest of its group. */
const WIDTH_GROUPS: [characters: string, widthEm: number][] = [
    [' ', 0.22],
    ['ijl', 0.28],
    [',:', 0.35],
    ['t', 0.38],
    ['fr', 0.42],
    ['1', 0.44],
    ['7aceksxzFJ', 0.6],
    ['25bdghnopquvy', 0.64],
    ['3689BPRS', 0.66],
    ['04+', 0.69],
    ['ADGNOY', 0.77],
    ['mwM', 0.94],
];

/** The width of `W`, the widest letter. */
const DEFAULT_WIDTH_EM = 1.06;

const CHARACTER_WIDTHS_EM = new Map(
    WIDTH_GROUPS.flatMap(([characters, widthEm]) =>
        [...characters].map((character) => [character, widthEm] as const),
    ),
);

/** The width of one `line` of prompt text, as a multiple of its font size. */
export function getTextWidthEm(line: string): number {
    let widthEm = 0;
    for (const character of line) {
        widthEm +=
            (CHARACTER_WIDTHS_EM.get(character) ?? DEFAULT_WIDTH_EM) + PROMPT_LETTER_SPACING_EM;
    }
    return widthEm;
}
