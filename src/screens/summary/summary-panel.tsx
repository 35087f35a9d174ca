import { StatusBar } from 'expo-status-bar';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Figure, FigureRow } from '@/components/layout/figure';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { formatDuration, formatInteger, pluralizeNoun } from '@/domain/format';
import type { Summary, SummaryStatus } from '@/stores/summary-store';

const SUBTITLES: Record<SummaryStatus, string> = {
    finished: 'Tap Save to keep this session',
    recovered: 'The app closed before this session was saved. Tap Save to keep it.',
    saveFailed: 'Not saved yet',
    tooShort: 'A session needs 10 seconds and one step.',
};

const styles = StyleSheet.create((theme) => ({
    panel: (isLoggable: boolean) => ({
        alignItems: 'center',
        gap: theme.space(4),
        marginBottom: theme.space(2),
        padding: theme.space(4),
        paddingBottom: theme.space(6),
        borderBottomLeftRadius: theme.radius.panel,
        borderBottomRightRadius: theme.radius.panel,
        backgroundColor: isLoggable ? theme.colors.accent : theme.colors.surfaceRaised,
    }),
    badge: {
        padding: theme.space(4),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.onAccent,
    },
    texts: { alignSelf: 'stretch' },
}));

export function SummaryPanel({ entry, status }: Summary): ReactElement {
    const { theme } = useUnistyles();
    const isLoggable = status !== 'tooShort';

    return (
        <View style={styles.panel(isLoggable)}>
            <StatusBar style={isLoggable ? 'dark' : theme.foregroundStyle} />
            <View style={styles.badge}>
                <Icon icon={isLoggable ? Footprints : Timer} size={32} color="onDark" />
            </View>
            <View style={styles.texts}>
                <Text
                    role="heading"
                    variant="title"
                    color={isLoggable ? 'onAccent' : 'text'}
                    align="center"
                >
                    {isLoggable ? 'Well done' : 'Too short to log'}
                </Text>
                <Text color={isLoggable ? 'onAccentMuted' : 'textMuted'} align="center">
                    {SUBTITLES[status]}
                </Text>
            </View>
            <FigureRow>
                <Figure
                    testID="summary-steps"
                    value={formatInteger(entry.steps)}
                    label={pluralizeNoun('step', entry.steps)}
                    isOnAccent={isLoggable}
                />
                <Figure
                    testID="summary-duration"
                    value={formatDuration(entry.durationSec)}
                    label="duration"
                    isOnAccent={isLoggable}
                />
            </FigureRow>
        </View>
    );
}
