import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Figure } from '@/components/layout/figure';
import { formatDuration, formatInteger, pluralizeNoun } from '@/domain/format';
import { getElapsedSec } from '@/domain/session/queries';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { useSession, useSessionQuery } from './session-context';

type ProgressFiguresProps = { elapsedSec: number; durationSec: number; promptCount: number };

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

function ProgressFigures({
    elapsedSec,
    durationSec,
    promptCount,
}: ProgressFiguresProps): ReactElement {
    const { isShort } = useResponsiveLayout();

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
                        value={formatInteger(promptCount)}
                        label={pluralizeNoun('prompt', promptCount)}
                    />
                </View>
            </View>
            <View style={styles.track}>
                <View style={styles.bar(Math.round((elapsedSec / durationSec) * 100))} />
            </View>
        </View>
    );
}

/** Its figures are deferred, so that a new prompt and its target render before them. */
export function SessionProgress(): ReactElement {
    const session = useSession();
    const elapsedSec = useDeferredValue(useSessionQuery(getElapsedSec));
    const promptCount = useDeferredValue(session.promptCount);

    return (
        <ProgressFigures
            elapsedSec={elapsedSec}
            durationSec={session.settings.durationMin * 60}
            promptCount={promptCount}
        />
    );
}
