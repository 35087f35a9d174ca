import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TouchableCard } from '@/components/layout/touchable-card';
import { Text } from '@/components/primitives/text';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { ClockThumbnail } from './clock-thumbnail';

const TITLE = 'Picture the clock';
const SUMMARY =
    'You are in the centre. 12 is in front, 3 to your right, 6 behind and 9 to your left.';

const styles = StyleSheet.create((theme) => ({
    content: (isNarrow: boolean) => ({
        flex: 1,
        flexDirection: isNarrow ? 'column' : 'row',
        alignItems: 'center',
        gap: theme.space(4),
        padding: theme.space(1),
    }),
    texts: { flexShrink: 1, gap: theme.space(1) },
}));

export function ClockCard({ onPress }: { onPress(): void }): ReactElement {
    const { isNarrow } = useResponsiveLayout();

    return (
        <TouchableCard aria-label={`${TITLE}. ${SUMMARY}`} onPress={onPress}>
            <View style={styles.content(isNarrow)}>
                <ClockThumbnail size={isNarrow ? 152 : 132} />
                <View style={styles.texts}>
                    <Text variant="cardTitle">{TITLE}</Text>
                    <Text variant="caption" color="textMuted">
                        {SUMMARY}
                    </Text>
                </View>
            </View>
        </TouchableCard>
    );
}
