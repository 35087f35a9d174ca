import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { QUARTER_POSITIONS } from '@/domain/clock';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { Button } from '../buttons/button';
import { ClockDial } from '../dial/clock-dial';
import { Text } from '../primitives/text';

type EmptyStateProps = {
    title: string;
    message?: string;
    actionLabel: string;
    onAction(): void;
};

const styles = StyleSheet.create((theme) => ({
    block: {
        gap: theme.space(4),
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(2),
    },
}));

export function EmptyState({
    title,
    message,
    actionLabel,
    onAction,
}: EmptyStateProps): ReactElement {
    const { isShort } = useResponsiveLayout();

    return (
        <View style={styles.block}>
            {!isShort && <ClockDial size={152} face={{ positions: QUARTER_POSITIONS }} />}
            <Text role="heading" variant="heading" align="center">
                {title}
            </Text>
            {message !== undefined && (
                <Text color="textMuted" align="center">
                    {message}
                </Text>
            )}
            <Button label={actionLabel} onPress={onAction} />
        </View>
    );
}
