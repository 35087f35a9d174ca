import type { ReactElement } from 'react';

import { ClockDial } from '@/components/dial/clock-dial';
import type { DialFace } from '@/domain/challenges/scope';
import { isAnswerRevealed } from '@/domain/session/queries';

import { useSession, useSessionQuery } from './session-context';

export function SessionDial({ face }: { face: DialFace }): ReactElement {
    const { state, currentPrompt, promptProgress, phaseStartMs, deadlineMs } = useSession();
    const isRevealed = useSessionQuery(isAnswerRevealed);
    const isIntervalRunning = state === 'running' && promptProgress !== null;

    return (
        <ClockDial
            testID="session-dial"
            face={face}
            targets={isRevealed ? currentPrompt?.targets : undefined}
            interval={isIntervalRunning ? { startMs: phaseStartMs, endMs: deadlineMs } : undefined}
        />
    );
}
