import { use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { FIXED_MAX_FONT_SCALE, MaxFontScaleContext } from '../primitives/font-scale';

const styles = StyleSheet.create((theme) => ({
    footer: (bottomInset: number) => ({
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(2),
        paddingBottom: theme.space(3) + bottomInset,
        backgroundColor: theme.colors.background,
    }),
}));

export function Footer(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
    const insets = useSafeAreaInsets();
    const maxFontScale = Math.min(use(MaxFontScaleContext), FIXED_MAX_FONT_SCALE);

    return (
        <MaxFontScaleContext value={maxFontScale}>
            <View style={styles.footer(insets.bottom)} {...viewProps} />
        </MaxFontScaleContext>
    );
}
