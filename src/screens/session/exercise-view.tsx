import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ClockDial } from '@/components/dial/clock-dial';
import { SoundBanner } from '@/components/feedback/sound-banner';
import { Footer } from '@/components/layout/footer';
import { getDialFace } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import { isAnswerRevealed } from '@/domain/session/queries';
import type { Session } from '@/domain/session/types';
import { useAppStores } from '@/hooks/use-app-stores';
import { useSoundNotice } from '@/hooks/use-sound-notice';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import type { PromptLayout } from './prompt-layout';
import { PromptPanel } from './prompt-panel';
import { SessionProgress } from './session-progress';
import { useSessionQuery } from './use-session-query';

type ExerciseViewProps = PropsWithChildren<{
    session: Session;
    challenge: Challenge;
    title: string;
    layout: PromptLayout;
}>;

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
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
    session,
    challenge,
    title,
    layout,
    children,
}: ExerciseViewProps): ReactElement {
    const { settings, phaseStartMs, deadlineMs } = session;
    const { pauseSession } = useAppStores().sessionStore.getState();
    const { isShort } = useResponsiveLayout();
    const soundNotice = useSoundNotice(settings.volume);
    const isRevealed = useSessionQuery(session, isAnswerRevealed);
    const face = useMemo(() => getDialFace(challenge, settings), [challenge, settings]);

    const prompt = session.state === 'running' ? session.currentPrompt : null;
    const caption = prompt?.caption ?? challenge.promptCaptions?.[settings.mode];
    const isIntervalRunning = prompt !== null && session.promptProgress !== null;

    // Both touch areas repeat the Pause button, so they are not accessibility elements.
    const pauseAreaProps = { accessible: false, tabIndex: -1, onPress: pauseSession } as const;

    return (
        <View style={styles.screen}>
            <Pressable {...pauseAreaProps}>
                <PromptPanel title={title} question={prompt} caption={caption} layout={layout} />
            </Pressable>
            <View style={styles.body(isShort)}>
                {soundNotice.cause && (
                    <View style={isShort && styles.sideBanner}>
                        <SoundBanner isCompact={isShort} {...soundNotice} />
                    </View>
                )}
                <Pressable {...pauseAreaProps} style={styles.dial}>
                    <ClockDial
                        testID="session-dial"
                        face={face}
                        targets={isRevealed ? prompt?.targets : undefined}
                        interval={
                            isIntervalRunning
                                ? { startMs: phaseStartMs, endMs: deadlineMs }
                                : undefined
                        }
                    />
                </Pressable>
            </View>
            <Footer>
                <SessionProgress session={session} />
                {children}
            </Footer>
        </View>
    );
}
