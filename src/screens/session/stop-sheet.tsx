import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { GuardedButton } from '@/components/buttons/guarded-button';
import { Sheet } from '@/components/overlays/sheet';
import { formatCount, formatDuration } from '@/domain/format';
import { getDurationSec, isLoggable } from '@/domain/session/result';
import { stopSession } from '@/domain/session/transitions';
import type { Session } from '@/domain/session/types';

import { useSessionQuery } from './session-context';

type StopSheetProps = {
    onStop(): void;
    onResume(): void;
    onDismiss(): void;
};

function describeResult(session: Session, nowMs: number): string {
    const result = stopSession(session, nowMs);
    const steps = formatCount(result.stepCount, 'step');
    const outcome = isLoggable(result)
        ? 'You can save this on the next screen.'
        : 'That is not yet enough to save.';

    return `You have done ${steps} in ${formatDuration(getDurationSec(result))}. ${outcome}`;
}

export function StopSheet({ onStop, onResume, onDismiss }: StopSheetProps): ReactElement {
    const message = useSessionQuery(describeResult);

    return (
        <Sheet title="Stop now?" message={message} onDismiss={onDismiss}>
            <Button label="Stop session" onPress={onStop} />
            <GuardedButton variant="secondary" label="Keep going" onPress={onResume} />
        </Sheet>
    );
}
