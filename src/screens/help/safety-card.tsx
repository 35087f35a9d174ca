import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TouchableCard } from '@/components/layout/touchable-card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

const TITLE = 'Stay safe';
const SUMMARY =
    'Clear the floor and keep a sturdy support within reach. Stop if you feel dizzy, unwell or in pain.';

const styles = StyleSheet.create((theme) => ({
    content: { flex: 1, gap: theme.space(2) },
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    title: { flex: 1 },
}));

export function SafetyCard({ onPress }: { onPress(): void }): ReactElement {
    return (
        <TouchableCard fill="accent" aria-label={`${TITLE}. ${SUMMARY}`} onPress={onPress}>
            <View style={styles.content}>
                <View style={styles.header}>
                    <Icon icon={ShieldCheck} color="onAccent" />
                    <Text variant="cardTitle" color="onAccent" style={styles.title}>
                        {TITLE}
                    </Text>
                    <Icon icon={ChevronRight} size={20} color="onAccent" />
                </View>
                <Text color="onAccent">{SUMMARY}</Text>
            </View>
        </TouchableCard>
    );
}
