import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MaxFontScaleContext } from '../primitives/font-scale';
import { Text } from '../primitives/text';

type TitleBarProps = { title: string; action?: ReactNode };

const styles = StyleSheet.create((theme) => ({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.space(2),
        paddingTop: theme.space(2),
    },
    title: { paddingVertical: theme.space(1) },
}));

/** The large title at the top of a tab's content. */
export function TitleBar({ title, action }: TitleBarProps): ReactElement {
    return (
        <View style={styles.bar}>
            <Text role="heading" variant="title" style={styles.title}>
                {title}
            </Text>
            <MaxFontScaleContext value={1.5}>{action}</MaxFontScaleContext>
        </View>
    );
}
