import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChallengeIcon } from '@/components/dial/mini-dial';
import { Text } from '@/components/primitives/text';
import type { SpeedSetting } from '@/domain/activity/progress';
import { getChallenge } from '@/domain/challenges/catalog';
import { formatInterval } from '@/domain/format';
import { MODE_NAMES } from '@/domain/labels';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

const styles = StyleSheet.create((theme) => ({
    row: (isStacked: boolean) => ({
        flexDirection: isStacked ? 'column' : 'row',
        alignItems: isStacked ? 'stretch' : 'center',
        columnGap: theme.space(3),
    }),
    names: { flexGrow: 1, flexShrink: 1 },
    values: { alignItems: 'flex-end' },
    stackedValues: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: theme.space(3),
    },
}));

function describeFirstSetting(setting: SpeedSetting, unit: 's' | 'seconds'): string {
    const { firstEntry, latestEntry } = setting;
    if (firstEntry === latestEntry) {
        return 'first time';
    }
    if (firstEntry.intervalSec === latestEntry.intervalSec) {
        return 'same as first';
    }
    return `at first ${formatInterval(firstEntry.intervalSec, unit)}`;
}

export function SpeedRow({ setting }: { setting: SpeedSetting }): ReactElement {
    const { isNarrow, isStacked, listSeparator } = useResponsiveLayout();
    const { challengeId, level, mode, intervalSec } = setting.latestEntry;
    const challenge = getChallenge(challengeId);
    const details = [`Level ${level}`, MODE_NAMES[mode]];
    const label = [
        challenge.name,
        ...details,
        formatInterval(intervalSec, 'seconds'),
        describeFirstSetting(setting, 'seconds'),
    ].join(', ');

    return (
        <View accessible role="group" aria-label={label} style={styles.row(isStacked)}>
            {!isNarrow && <ChallengeIcon challenge={challenge} size={48} />}
            <View style={styles.names}>
                <Text variant="bodyStrong">{challenge.name}</Text>
                <Text variant="caption" color="textMuted">
                    {details.join(listSeparator)}
                </Text>
            </View>
            <View style={isStacked ? styles.stackedValues : styles.values}>
                <Text variant="heading" isTabular>
                    {formatInterval(intervalSec)}
                </Text>
                <Text variant="caption" color="textMuted">
                    {describeFirstSetting(setting, 's')}
                </Text>
            </View>
        </View>
    );
}
