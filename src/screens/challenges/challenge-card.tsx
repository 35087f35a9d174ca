import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChallengeIcon } from '@/components/dial/mini-dial';
import { TouchableCard } from '@/components/layout/touchable-card';
import { Text } from '@/components/primitives/text';
import { getDefaultSettings } from '@/domain/challenges/resolve-settings';
import type { Challenge } from '@/domain/challenges/types';
import { describeSettings } from '@/domain/labels';
import { useChallengeSettings } from '@/hooks/use-challenge-settings';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

const styles = StyleSheet.create((theme) => ({
    content: (isStacked: boolean) => ({
        flex: 1,
        flexDirection: isStacked ? 'column' : 'row',
        alignItems: isStacked ? 'stretch' : 'center',
        gap: theme.space(4),
    }),
    texts: { flexShrink: 1, gap: theme.space(1) },
}));

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
    const { isNarrow, isStacked, listSeparator } = useResponsiveLayout();
    const { settings } = useChallengeSettings(challenge);
    const settingsText = describeSettings(settings, getDefaultSettings(challenge), listSeparator);

    return (
        <TouchableCard
            aria-label={`${challenge.name}. ${challenge.description}. ${settingsText}`}
            onPress={() => router.navigate(`/challenge/${challenge.id}`)}
        >
            <View style={styles.content(isStacked)}>
                <ChallengeIcon challenge={challenge} size={isNarrow ? 56 : 72} />
                <View style={styles.texts}>
                    <Text variant="cardTitle">{challenge.name}</Text>
                    <Text variant="caption" color="textMuted">
                        {challenge.description}
                    </Text>
                    <Text variant="captionStrong">{settingsText}</Text>
                </View>
            </View>
        </TouchableCard>
    );
}
