import { router, useLocalSearchParams } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { IconButton } from '@/components/buttons/icon-button';
import { SoundBanner } from '@/components/feedback/sound-banner';
import { ChoiceList } from '@/components/forms/choice-list';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { Text } from '@/components/primitives/text';
import { findChallenge } from '@/domain/challenges/catalog';
import type { Challenge } from '@/domain/challenges/types';
import { LANGUAGE_NAMES } from '@/domain/labels';
import { LANGUAGES } from '@/domain/settings';
import { createPreviewSequence } from '@/domain/speech/playback';
import { useAppStores } from '@/hooks/use-app-stores';
import { useChallengeSettings } from '@/hooks/use-challenge-settings';
import { useSoundNotice } from '@/hooks/use-sound-notice';

import { NotFoundScreen } from '../not-found';
import { VolumeCard } from './volume-card';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
    },
}));

function AudioOptions({ challenge }: { challenge: Challenge }): ReactElement {
    const { playSequenceAndStop, stopPlayback } = useAppStores().soundStore.getState();
    const { settings, updateSettings } = useChallengeSettings(challenge);
    const [language, setLanguage] = useState(settings.language);
    const [volume, setVolume] = useState(settings.volume);
    const soundNotice = useSoundNotice(volume);

    // A preview ends when the screen closes.
    useEffect(() => stopPlayback, [stopPlayback]);

    function playPreview(): void {
        playSequenceAndStop(createPreviewSequence(challenge, { ...settings, language }), volume);
    }

    // Unlike `back`, `dismissTo` cannot close Setup as well on a double tap.
    function closeOptions(): void {
        router.dismissTo(`/challenge/${challenge.id}`);
    }

    function saveOptions(): void {
        updateSettings({ language, volume });
        closeOptions();
    }

    return (
        <ScrollScreen
            header={
                <View style={styles.header}>
                    <Text role="heading" variant="title" maxFontScale={1}>
                        Audio options
                    </Text>
                    <IconButton icon={X} label="Close" onPress={closeOptions} />
                </View>
            }
            notices={soundNotice.cause && <SoundBanner {...soundNotice} />}
            actions={
                <ButtonRow>
                    <Button
                        variant="secondary"
                        icon={Volume2}
                        label="Preview"
                        flexGrow={1}
                        onPress={playPreview}
                    />
                    <Button label="Save" flexGrow={3} onPress={saveOptions} />
                </ButtonRow>
            }
        >
            <Text color="textMuted">
                The spoken language for {challenge.name}. Text on screen stays in English.
            </Text>
            <ChoiceList
                label="Prompt language"
                choices={LANGUAGE_CHOICES}
                selectedValue={language}
                onSelect={setLanguage}
            />
            <VolumeCard volume={volume} onChange={setVolume} />
        </ScrollScreen>
    );
}

export function AudioOptionsScreen(): ReactElement {
    const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
    const challenge = findChallenge(challengeId);

    return challenge?.hasAudioOptions ? <AudioOptions challenge={challenge} /> : <NotFoundScreen />;
}
