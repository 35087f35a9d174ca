import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Figure } from '@/components/layout/figure';
import { formatDuration, formatInteger, pluralizeNoun } from '@/domain/format';
import { getElapsedSec } from '@/domain/session/queries';
import type { Session } from '@/domain/session/types';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { useSessionQuery } from './use-session-query';

const styles = StyleSheet.create((theme) => ({
    progress: { gap: theme.space(2), paddingHorizontal: theme.space(2) },
    figures: { flexDirection: 'row' },
    // Equal columns keep each figure still when its neighbour gains a digit.
    column: { flex: 1 },
    track: {
        height: 6,
        overflow: 'hidden',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
    bar: (percent: number) => ({
        width: `${percent}%`,
        height: '100%',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accentStroke,
    }),
}));

export function SessionProgress({ session }: { session: Session }): ReactElement {
    const { isShort } = useResponsiveLayout();
    const elapsedSec = useSessionQuery(session, getElapsedSec);
    const durationSec = session.settings.durationMin * 60;

    return (
        <View style={styles.progress}>
            <View style={styles.figures}>
                <View style={styles.column}>
                    <Figure
                        isInline={isShort}
                        testID="elapsed-time"
                        value={formatDuration(elapsedSec)}
                        label={`of ${formatDuration(durationSec)}`}
                    />
                </View>
                <View style={styles.column}>
                    <Figure
                        isInline={isShort}
                        testID="prompt-count"
                        value={formatInteger(session.promptCount)}
                        label={pluralizeNoun('prompt', session.promptCount)}
                    />
                </View>
            </View>
            <View style={styles.track}>
                <View style={styles.bar(Math.round((elapsedSec / durationSec) * 100))} />
            </View>
        </View>
    );
}
