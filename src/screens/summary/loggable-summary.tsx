import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { Banner, SAVE_FAILED_MESSAGE } from '@/components/feedback/banner';
import { NoteCard } from '@/components/forms/note-card';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { formatCount } from '@/domain/format';
import { useAppStores } from '@/hooks/use-app-stores';
import type { Summary } from '@/stores/summary-store';

import { SummaryPanel } from './summary-panel';
import { SummaryRows } from './summary-rows';

export function LoggableSummary({ entry, status }: Summary): ReactElement {
    const { isOpen, setNote, saveEntry, closeSummary } = useStore(useAppStores().summaryStore);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const hasSaveFailed = status === 'saveFailed';

    function requestDiscard(): void {
        setIsConfirmingDiscard(true);
    }

    function handleSave(): void {
        // The keyboard would cover the banner of a failed save.
        Keyboard.dismiss();
        saveEntry();
    }

    usePreventRemove(isOpen, requestDiscard);

    return (
        <ScrollScreen
            statusBarFill="accent"
            panel={<SummaryPanel entry={entry} status={status} />}
            notices={hasSaveFailed && <Banner message={SAVE_FAILED_MESSAGE} />}
            actions={
                <ButtonRow>
                    <Button
                        variant="secondary"
                        label="Discard"
                        flexGrow={1}
                        onPress={requestDiscard}
                    />
                    <Button
                        label={hasSaveFailed ? 'Retry' : 'Save'}
                        flexGrow={4}
                        onPress={handleSave}
                    />
                </ButtonRow>
            }
        >
            <SummaryRows entry={entry} />
            <NoteCard note={entry.note} onChange={setNote} />
            {isOpen && isConfirmingDiscard && (
                <ConfirmSheet
                    title="Discard this session?"
                    message={`Your ${formatCount(entry.steps, 'step')} will not be added to your activity.`}
                    confirmLabel="Discard session"
                    onConfirm={closeSummary}
                    onDismiss={() => setIsConfirmingDiscard(false)}
                />
            )}
        </ScrollScreen>
    );
}
