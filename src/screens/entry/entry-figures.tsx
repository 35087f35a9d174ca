import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Figure, FigureRow } from '@/components/layout/figure';
import { RowGroup } from '@/components/layout/row-group';
import { ValueRow } from '@/components/layout/value-row';
import type { LogEntry } from '@/domain/activity/log-entry';
import { formatDuration, formatInteger, formatInterval, pluralizeNoun } from '@/domain/format';
import { ANSWER_REVEAL_NAMES, CLOCK_AREA_NAMES, MODE_NAMES } from '@/domain/labels';
import { DEFAULT_SETTINGS } from '@/domain/settings';

const styles = StyleSheet.create((theme) => ({
    card: {
        paddingHorizontal: theme.space(3),
        paddingVertical: theme.space(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.accent,
    },
}));

export function EntryFigures({ entry }: { entry: LogEntry }): ReactElement {
    return (
        <>
            <View style={styles.card}>
                <FigureRow>
                    <Figure
                        isOnAccent
                        value={formatInteger(entry.steps)}
                        label={pluralizeNoun('step', entry.steps)}
                    />
                    <Figure isOnAccent value={formatDuration(entry.durationSec)} label="duration" />
                    <Figure
                        isOnAccent
                        value={formatInteger(entry.prompts)}
                        label={pluralizeNoun('prompt', entry.prompts)}
                    />
                </FigureRow>
            </View>
            <RowGroup>
                <ValueRow label="Level" value={String(entry.level)} />
                <ValueRow label="Interval" value={formatInterval(entry.intervalSec, 'seconds')} />
                <ValueRow label="Mode" value={MODE_NAMES[entry.mode]} />
                {entry.clockArea !== DEFAULT_SETTINGS.clockArea && (
                    <ValueRow label="Clock area" value={CLOCK_AREA_NAMES[entry.clockArea]} />
                )}
                {entry.answerReveal !== DEFAULT_SETTINGS.answerReveal && (
                    <ValueRow
                        label="Answer shown"
                        value={ANSWER_REVEAL_NAMES[entry.answerReveal]}
                    />
                )}
            </RowGroup>
        </>
    );
}
