import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/banner';
import { SoundBanner } from '@/components/feedback/sound-banner';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import type { Challenge } from '@/domain/challenges/types';
import { formatInterval } from '@/domain/format';
import { getFastestSpokenIntervalSec } from '@/domain/speech/playback';
import { useAppStores } from '@/hooks/use-app-stores';
import { useChallengeSettings } from '@/hooks/use-challenge-settings';
import { useSoundNotice } from '@/hooks/use-sound-notice';

type SetupNoticesProps = { challenge: Challenge; onChangeInterval(intervalSec: number): void };

const styles = StyleSheet.create((theme) => ({
    safetyLine: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
    },
}));

export function SetupNotices({ challenge, onChangeInterval }: SetupNoticesProps): ReactElement {
    const { level, clockArea, language, intervalSec, volume } =
        useChallengeSettings(challenge).settings;
    const soundNotice = useSoundNotice(volume);
    const isUnsaved = useStore(useAppStores().settingsStore, (state) =>
        state.unsavedChallengeIds.includes(challenge.id),
    );
    const spokenIntervalSec = useMemo(
        () => getFastestSpokenIntervalSec(challenge, { level, clockArea, language }),
        [challenge, level, clockArea, language],
    );

    return (
        <>
            <SoundBanner {...soundNotice} />
            {intervalSec < spokenIntervalSec && (
                <Banner
                    icon={Bell}
                    message="Too fast to speak. A tone replaces the voice."
                    action={{
                        label: `Slow to ${formatInterval(spokenIntervalSec, 'seconds')}`,
                        onPress: () => onChangeInterval(spokenIntervalSec),
                    }}
                />
            )}
            {isUnsaved && (
                <Banner message="Could not save these settings" advice="You can still start." />
            )}
            <View style={styles.safetyLine}>
                <Icon icon={ShieldCheck} size={18} color="textMuted" />
                <Text variant="caption" color="textMuted">
                    Clear some space and keep a support nearby
                </Text>
            </View>
        </>
    );
}
