import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SoundBanner } from '@/components/feedback/sound-banner';
import { Footer } from '@/components/layout/footer';
import { getDialFace } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import type { ChallengeSettings } from '@/domain/settings';
import { useAppStores } from '@/hooks/use-app-stores';
import { useSoundNotice } from '@/hooks/use-sound-notice';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import type { PromptLayout } from './prompt-layout';
import { PromptPanel } from './prompt-panel';
import { SessionControls } from './session-controls';
import { SessionDial } from './session-dial';
import { SessionProgress } from './session-progress';

type ExerciseViewProps = {
    challenge: Challenge;
    settings: ChallengeSettings;
    title: string;
    layout: PromptLayout;
    /** It stays mounted through a countdown, so that the next prompt does not wait for a mount. */
    isHidden: boolean;
    onStop(): void;
};

const styles = StyleSheet.create((theme) => ({
    screen: (isHidden: boolean) => ({
        display: isHidden ? 'none' : 'flex',
        flex: 1,
        backgroundColor: theme.colors.background,
    }),
    // On a short phone, a banner above the dial would leave the dial no height.
    body: (isShort: boolean) => ({
        flex: 1,
        flexDirection: isShort ? 'row' : 'column',
        gap: theme.space(2),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(2),
    }),
    sideBanner: { width: theme.space(39), justifyContent: 'center' },
    dial: { flex: 1 },
}));

/** The running or paused session. It never scrolls: the dial takes the height that is left. */
export function ExerciseView({
    challenge,
    settings,
    title,
    layout,
    isHidden,
    onStop,
}: ExerciseViewProps): ReactElement {
    const { pauseSession } = useAppStores().sessionStore.getState();
    const { isShort } = useResponsiveLayout();
    const soundNotice = useSoundNotice(settings.volume);
    const caption = challenge.promptCaptions?.[settings.mode];

    // Both touch areas repeat the Pause button, so they are not accessibility elements.
    const pauseAreaProps = { accessible: false, tabIndex: -1, onPress: pauseSession } as const;

    return (
        <View style={styles.screen(isHidden)}>
            <Pressable {...pauseAreaProps}>
                <PromptPanel title={title} caption={caption} layout={layout} />
            </Pressable>
            <View style={styles.body(isShort)}>
                {soundNotice.cause && (
                    <View style={isShort && styles.sideBanner}>
                        <SoundBanner isCompact={isShort} {...soundNotice} />
                    </View>
                )}
                <Pressable {...pauseAreaProps} style={styles.dial}>
                    <SessionDial face={getDialFace(challenge, settings)} />
                </Pressable>
            </View>
            <Footer>
                <SessionProgress />
                <SessionControls onStop={onStop} />
            </Footer>
        </View>
    );
}
