import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FIXED_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/primitives/font-scale';
import { getChallenge } from '@/domain/challenges/catalog';
import { getPromptScope } from '@/domain/challenges/scope';
import type { Session } from '@/domain/session/types';
import { useAppStores } from '@/hooks/use-app-stores';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { CountdownView } from './countdown-view';
import { ExerciseView } from './exercise-view';
import { getPromptLayout } from './prompt-layout';
import { SessionContext } from './session-context';
import { StopSheet } from './stop-sheet';
import { usePromptAnnouncement } from './use-prompt-announcement';

export function ActiveSession({ session }: { session: Session }): ReactElement {
    const { pauseSession, resumeSession, stopSession } = useAppStores().sessionStore.getState();
    const [isConfirmingStop, setIsConfirmingStop] = useState(false);
    const { isShort } = useResponsiveLayout();
    const challenge = getChallenge(session.challengeId);
    const { settings } = session;
    const { level, clockArea } = settings;
    const isCountdown = session.state === 'countdown';
    const title = `${challenge.name} · Level ${level}`;

    // Measured here, during the first countdown, so that no prompt waits for it.
    const { width, height } = useWindowDimensions();
    const layout = useMemo(() => {
        const questions = challenge.listQuestions(getPromptScope(challenge, level, clockArea));
        return getPromptLayout(questions, { width, height });
    }, [challenge, level, clockArea, width, height]);

    function requestStop(): void {
        pauseSession();
        setIsConfirmingStop(true);
    }

    function cancelStop(): void {
        setIsConfirmingStop(false);
        resumeSession();
    }

    // Releasing the lock rejects when Android has already destroyed the activity.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    usePreventRemove(true, requestStop);
    usePromptAnnouncement(session, challenge);

    return (
        <SessionContext value={session}>
            <MaxFontScaleContext value={isShort ? 1 : FIXED_MAX_FONT_SCALE}>
                {isCountdown && <CountdownView title={title} onStop={requestStop} />}
                <ExerciseView
                    challenge={challenge}
                    settings={settings}
                    title={title}
                    layout={layout}
                    isHidden={isCountdown}
                    onStop={requestStop}
                />
            </MaxFontScaleContext>
            {isConfirmingStop && (
                <StopSheet
                    onStop={stopSession}
                    onResume={cancelStop}
                    onDismiss={() => setIsConfirmingStop(false)}
                />
            )}
        </SessionContext>
    );
}
