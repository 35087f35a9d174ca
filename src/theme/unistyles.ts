import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';

import type { Appearance } from '@/domain/preferences';

import { darkTheme, lightTheme, type Theme } from './tokens';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: Theme;
        dark: Theme;
    }
}

StyleSheet.configure({
    themes: { light: lightTheme, dark: darkTheme },
    settings: { adaptiveThemes: true },
});

export function applyAppearance(appearance: Appearance): void {
    UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
    if (appearance !== 'system') {
        UnistylesRuntime.setTheme(appearance);
    }
}
