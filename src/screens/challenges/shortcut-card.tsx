import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TouchableCard } from '@/components/layout/touchable-card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { getDefaultSettings } from '@/domain/challenges/resolve-settings';
import type { Challenge } from '@/domain/challenges/types';
import { describeSettings } from '@/domain/labels';
import { isSpoken } from '@/domain/speech/playback';
import { useChallengeSettings } from '@/hooks/use-challenge-settings';
import { useSoundNotice } from '@/hooks/use-sound-notice';
import { useStartSession } from '@/hooks/use-start-session';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

type ShortcutCardProps = {
    overline: string;
    title: string;
    caption: string;
    icon: ReactNode;
    onPress(): void;
};

const styles = StyleSheet.create((theme) => ({
    texts: { flex: 1 },
    stackedBadge: { paddingTop: theme.space(3) },
    badge: (size: number) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.onAccent,
    }),
}));

function ShortcutCard({
    overline,
    title,
    caption,
    icon,
    onPress,
}: ShortcutCardProps): ReactElement {
    const { isNarrow, isStacked } = useResponsiveLayout();
    const badge = <View style={styles.badge(isNarrow ? 52 : 64)}>{icon}</View>;

    return (
        <TouchableCard
            fill="accent"
            aria-label={`${overline}: ${title}. ${caption}`}
            onPress={onPress}
        >
            <View style={styles.texts}>
                <Text variant="captionStrong" color="onAccent">
                    {overline}
                </Text>
                <Text variant="heading" color="onAccent">
                    {title}
                </Text>
                <Text variant="caption" color="onAccentMuted">
                    {caption}
                </Text>
                {isStacked && <View style={styles.stackedBadge}>{badge}</View>}
            </View>
            {!isStacked && badge}
        </TouchableCard>
    );
}

export function FirstLaunchCard(): ReactElement {
    return (
        <ShortcutCard
            overline="New here?"
            title="Picture the clock"
            caption="See how it works in a minute"
            icon={<Icon icon={ArrowRight} size={28} color="onDark" />}
            onPress={() => router.navigate('/article/clock')}
        />
    );
}

export function GoAgainCard({ challenge }: { challenge: Challenge }): ReactElement {
    const { settings } = useChallengeSettings(challenge);
    const { listSeparator } = useResponsiveLayout();
    const soundNotice = useSoundNotice(settings.volume);
    const startSession = useStartSession(challenge);

    function handlePress(): void {
        const hasSetupNotice = soundNotice.cause !== null || !isSpoken(challenge, settings);
        if (hasSetupNotice) {
            router.navigate(`/challenge/${challenge.id}`);
        } else {
            startSession();
        }
    }

    return (
        <ShortcutCard
            overline="Go again"
            title={challenge.name}
            caption={describeSettings(settings, getDefaultSettings(challenge), listSeparator)}
            icon={<Icon icon={Play} size={26} color="onDark" isFilled />}
            onPress={handlePress}
        />
    );
}
