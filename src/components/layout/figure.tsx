import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

type FigureProps = {
    value: string;
    label: string;
    isOnAccent?: boolean;
    /** A smaller number beside its label. */
    isInline?: boolean;
    testID?: string;
};

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignSelf: 'stretch',
        rowGap: theme.space(2),
        columnGap: theme.space(4),
    },
    figure: { flexGrow: 1 },
    inlineFigure: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'center',
        gap: theme.space(1),
    },
}));

export function FigureRow({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

/** A large number over its label. */
export function Figure({
    value,
    label,
    isOnAccent = false,
    isInline = false,
    testID,
}: FigureProps): ReactElement {
    return (
        <View
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={isInline ? styles.inlineFigure : styles.figure}
        >
            <Text
                testID={testID}
                variant={isInline ? 'heading' : 'title'}
                color={isOnAccent ? 'onAccent' : 'text'}
                align="center"
                isTabular
            >
                {value}
            </Text>
            <Text
                variant="caption"
                color={isOnAccent ? 'onAccentMuted' : 'textMuted'}
                align="center"
            >
                {label}
            </Text>
        </View>
    );
}
