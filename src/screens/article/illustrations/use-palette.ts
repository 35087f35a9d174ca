import { useUnistyles } from 'react-native-unistyles';

export type PaletteColor =
    'black' | 'white' | 'grey' | 'accent' | 'red' | 'blue' | 'green' | 'yellow' | 'pink';

/** Illustrations lie on the accent colour, so these tokens contrast with it in both themes. */
export function usePalette(): Record<PaletteColor, string> {
    const { colors, challengeFills } = useUnistyles().theme;

    return {
        black: colors.onAccent,
        white: colors.onDark,
        grey: colors.border,
        accent: colors.accent,
        red: challengeFills.red.color,
        blue: challengeFills.blue.color,
        green: challengeFills.green.color,
        yellow: challengeFills.yellow.color,
        pink: challengeFills.pink.color,
    };
}
