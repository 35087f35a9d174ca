import type { ColourId } from '@/domain/colours';

const BLACK = '#0a0a0a';
const WHITE = '#ffffff';
const LIME = '#a3e635';

const sharedColors = {
    accent: LIME,
    onAccent: BLACK,
    onAccentMuted: '#1a2e05',
    warning: '#fcd34d',
    danger: '#991b1b',
    /** Content on `danger`, and on a control that is filled with `onAccent`. */
    onDark: WHITE,
    backdrop: 'rgba(0, 0, 0, 0.68)',
};

const darkColors = {
    ...sharedColors,
    background: BLACK,
    surface: '#171717',
    surfaceRaised: '#2b2b2b',
    text: WHITE,
    textMuted: '#bdbdbd',
    border: '#737373',
    accentStroke: LIME,
    accentOutline: LIME,
    dangerText: '#fca5a5',
};

const lightColors: typeof darkColors = {
    ...sharedColors,
    background: WHITE,
    surface: '#f5f5f5',
    surfaceRaised: '#e5e5e5',
    text: BLACK,
    textMuted: '#474747',
    border: '#808080',
    accentStroke: '#4d7c0f',
    accentOutline: BLACK,
    dangerText: '#7f1d1d',
};

export type ColorToken = keyof typeof darkColors;

/** A fill, and whether the content and the status bar over it are light or dark. */
export type Fill = { color: string; foregroundStyle: 'light' | 'dark'; outline?: string };

const challengeFills: Record<ColourId, Fill> = {
    red: { color: '#dc2626', foregroundStyle: 'light' },
    blue: { color: '#2563eb', foregroundStyle: 'light' },
    green: { color: '#05875f', foregroundStyle: 'light' },
    yellow: { color: '#fde047', foregroundStyle: 'dark' },
    pink: { color: '#f78fd0', foregroundStyle: 'dark' },
    white: { color: WHITE, foregroundStyle: 'dark' },
};

// Android ignores fontWeight for a font loaded at run time, so each weight is its own family.
const fonts = {
    regular: 'Inter_400Regular',
    semiBold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extraBold: 'Inter_800ExtraBold',
};

const typography = {
    display: { fontFamily: fonts.extraBold, fontSize: 60, lineHeight: 72, letterSpacing: -2.4 },
    title: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
    heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    cardTitle: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
    bodyStrong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
    body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
    captionStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
    caption: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
};

export type TextVariant = keyof typeof typography;

const sharedTokens = {
    fonts,
    typography,
    foregroundColors: { light: WHITE, dark: BLACK },
    radius: { field: 16, banner: 20, card: 32, panel: 40, pill: 999 },
    minTouchSize: 48,
    space: (units: number): number => units * 4,
};

export type Theme = typeof sharedTokens & {
    colors: typeof darkColors;
    challengeFills: typeof challengeFills;
    /** Whether the content over `background` is light or dark. */
    foregroundStyle: Fill['foregroundStyle'];
    keyboardAppearance: 'light' | 'dark';
};

export const darkTheme: Theme = {
    ...sharedTokens,
    colors: darkColors,
    challengeFills,
    foregroundStyle: 'light',
    keyboardAppearance: 'dark',
};

export const lightTheme: Theme = {
    ...sharedTokens,
    colors: lightColors,
    challengeFills: {
        ...challengeFills,
        white: { ...challengeFills.white, outline: lightColors.border },
    },
    foregroundStyle: 'dark',
    keyboardAppearance: 'light',
};
