import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { SuccessBanner } from '@/components/feedback/success-banner';

import { DeleteAllSheet } from './delete-all-sheet';

type DeletionStatus = 'idle' | 'confirming' | 'deleted';

export function DeleteAllSection(): ReactElement {
    const [status, setStatus] = useState<DeletionStatus>('idle');

    // The tab stays mounted, and the banner would be false after the next saved session.
    useFocusEffect(useCallback(() => () => setStatus('idle'), []));

    return (
        <>
            {status === 'deleted' && <SuccessBanner message="All activity deleted" />}
            <Button
                variant="secondaryDanger"
                label="Delete all activity"
                onPress={() => setStatus('confirming')}
            />
            {status === 'confirming' && (
                <DeleteAllSheet
                    onDeleted={() => setStatus('deleted')}
                    onDismiss={() => setStatus('idle')}
                />
            )}
        </>
    );
}
