import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChallengeIcon } from '@/components/dial/mini-dial';
import { TouchableCard } from '@/components/layout/touchable-card';
import { Text } from '@/components/primitives/text';
import { formatTimeOfDay } from '@/domain/activity/dates';
import type { LogEntry } from '@/domain/activity/log-entry';
import { formatMinutes } from '@/domain/activity/totals';
import { getChallenge } from '@/domain/challenges/catalog';
import { formatCount, formatInteger, pluralizeNoun } from '@/domain/format';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

type EntryCardProps = { entry: LogEntry; onPress(): void; onDelete(): void };

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const styles = StyleSheet.create((theme) => ({
    texts: { flex: 1 },
    steps: { paddingRight: theme.space(1) },
}));

export function EntryCard({ entry, onPress, onDelete }: EntryCardProps): ReactElement {
    const { isNarrow, isStacked, listSeparator } = useResponsiveLayout();
    const challenge = getChallenge(entry.challengeId);
    const steps = formatCount(entry.steps, 'step');
    const details = [
        formatTimeOfDay(entry.startedAt),
        `${formatMinutes(entry.durationSec)} min`,
        `Level ${entry.level}`,
    ];

    return (
        <TouchableCard
            testID="log-entry"
            aria-label={[challenge.name, ...details, steps, entry.note].filter(Boolean).join(', ')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onDelete}
            onPress={onPress}
        >
            {!isStacked && <ChallengeIcon challenge={challenge} size={48} />}
            <View style={styles.texts}>
                <Text variant="cardTitle">{challenge.name}</Text>
                <Text variant="caption" color="textMuted">
                    {details.join(listSeparator)}
                </Text>
                {isNarrow && <Text variant="captionStrong">{steps}</Text>}
                {entry.note !== '' && (
                    <Text variant="caption" numberOfLines={1}>
                        {entry.note}
                    </Text>
                )}
            </View>
            {!isNarrow && (
                <View style={styles.steps}>
                    <Text variant="heading" align="right" isTabular>
                        {formatInteger(entry.steps)}
                    </Text>
                    <Text variant="caption" color="textMuted" align="right">
                        {pluralizeNoun('step', entry.steps)}
                    </Text>
                </View>
            )}
        </TouchableCard>
    );
}
