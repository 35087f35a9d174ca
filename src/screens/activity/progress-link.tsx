import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TouchableCard } from '@/components/layout/touchable-card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { formatCount } from '@/domain/format';

const styles = StyleSheet.create({
    texts: { flex: 1 },
});

export function ProgressLink({ activeDayCount }: { activeDayCount: number }): ReactElement {
    return (
        <TouchableCard fill="accent" onPress={() => router.navigate('/progress')}>
            <View style={styles.texts}>
                <Text variant="cardTitle" color="onAccent">
                    Your progress
                </Text>
                <Text variant="caption" color="onAccentMuted">
                    {activeDayCount === 0
                        ? 'Your weeks at a glance'
                        : `${formatCount(activeDayCount, 'active day')} this week`}
                </Text>
            </View>
            <Icon icon={ChevronRight} color="onAccent" />
        </TouchableCard>
    );
}
