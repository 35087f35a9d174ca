import { darkTheme, lightTheme } from './tokens';

/** Relative luminance as WCAG 2.2 defines it. */
function getLuminance(hexColor: string) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
        const channel = parseInt(hex, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
    const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
    ...['background', 'surface', 'surfaceRaised'].flatMap((fill) =>
        ['text', 'textMuted', 'dangerText'].map((text) => [text, fill]),
    ),
    ['onAccent', 'accent'],
    ['onAccentMuted', 'accent'],
    ['onAccent', 'warning'],
    ['onDark', 'danger'],
];

describe.each([
    ['dark', darkTheme],
    ['light', lightTheme],
])('the %s theme', (_name, { colors, challengeFills, foregroundColors }) => {
    it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 7:1', (text, fill) => {
        expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(7);
    });

    it.each(Object.entries(challengeFills))('gives text on %s at least 4.5:1', (_id, fill) => {
        expect(
            getContrastRatio(foregroundColors[fill.foregroundStyle], fill.color),
        ).toBeGreaterThanOrEqual(4.5);
    });
});
