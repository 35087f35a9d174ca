import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { GuardedButton } from '@/components/buttons/guarded-button';
import { getViewBox } from '@/components/dial/geometry';
import { TimedArc } from '@/components/dial/timed-arc';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { getSecondsToDeadline, getUpcomingPrompt } from '@/domain/session/queries';
import type { Mode } from '@/domain/settings';
import { useAppStores } from '@/hooks/use-app-stores';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { useSession, useSessionQuery } from './session-context';
import { SessionControls } from './session-controls';
import { SessionTitle } from './session-title';

type CountdownViewProps = { title: string; onStop(): void };

const START_POSITIONS: Record<Mode, string> = {
    standing: 'Stand in the centre, facing 12',
    seated: 'Sit tall, facing 12',
    wheelchair: 'Roll to the centre, facing 12',
};

const RETURN_TO_CENTRE_SEC = 10;
const RING_RADIUS = 90;
const RING_WIDTH = 14;

const styles = StyleSheet.create((theme) => ({
    content: {
        flex: 1,
        justifyContent: 'center',
        gap: theme.space(6),
        padding: theme.space(4),
    },
    text: { flexShrink: 0 },
    counter: { flexBasis: 208, flexShrink: 1, justifyContent: 'center' },
    count: { fontSize: 88, lineHeight: 106 },
    ring: { position: 'absolute', width: '100%', height: '100%' },
}));

/** Has no accent panel and no dial, so that 3, 2 and 1 are never taken for prompts. */
export function CountdownView({ title, onStop }: CountdownViewProps): ReactElement {
    const session = useSession();
    const { cancelCountdown } = useAppStores().sessionStore.getState();
    const { colors } = useUnistyles().theme;
    const { isNarrow } = useResponsiveLayout();
    const remainingSec = useSessionQuery(getSecondsToDeadline);
    const isRest = session.countdownType === 'rest';
    const instruction =
        isRest && remainingSec > RETURN_TO_CENTRE_SEC
            ? 'Catch your breath'
            : START_POSITIONS[session.settings.mode];
    const heading = isRest ? 'Rest' : 'Get ready';
    const { countdownCaption } = getUpcomingPrompt(session);
    useAnnouncement(countdownCaption === undefined ? heading : `${heading}. ${countdownCaption}`);

    return (
        <Screen>
            <SessionTitle title={title} />
            <View style={styles.content}>
                <Text role="heading" variant="display" align="center" style={styles.text}>
                    {heading}
                </Text>
                <View style={styles.counter}>
                    <View aria-hidden style={styles.ring}>
                        <Svg
                            width="100%"
                            height="100%"
                            viewBox={getViewBox(RING_RADIUS + RING_WIDTH)}
                        >
                            <Circle
                                r={RING_RADIUS}
                                fill="none"
                                stroke={colors.surfaceRaised}
                                strokeWidth={RING_WIDTH}
                            />
                            <TimedArc
                                startMs={session.phaseStartMs}
                                endMs={session.deadlineMs}
                                direction="empty"
                                radius={RING_RADIUS}
                                strokeWidth={RING_WIDTH}
                                color={colors.accentStroke}
                            />
                        </Svg>
                    </View>
                    <Text
                        role="timer"
                        variant="display"
                        align="center"
                        isTabular
                        style={styles.count}
                    >
                        {remainingSec}
                    </Text>
                </View>
                <View>
                    {countdownCaption !== undefined && (
                        <Text variant="title" align="center" maxFontScale={1}>
                            {countdownCaption}
                        </Text>
                    )}
                    <Text variant={isNarrow ? 'cardTitle' : 'heading'} align="center">
                        {instruction}
                    </Text>
                </View>
            </View>
            <Footer>
                {isRest ? (
                    <SessionControls onStop={onStop} />
                ) : (
                    <GuardedButton variant="secondary" label="Cancel" onPress={cancelCountdown} />
                )}
            </Footer>
        </Screen>
    );
}
