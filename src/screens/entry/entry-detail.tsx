import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { Banner, SAVE_FAILED_MESSAGE } from '@/components/feedback/banner';
import { NoteCard } from '@/components/forms/note-card';
import { DetailScreen } from '@/components/layout/detail-screen';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { DeleteEntrySheet } from '@/components/overlays/delete-entry-sheet';
import { formatStartTime } from '@/domain/activity/dates';
import type { LogEntry } from '@/domain/activity/log-entry';
import { getChallenge } from '@/domain/challenges/catalog';
import { useLog } from '@/hooks/use-log';

import { EntryFigures } from './entry-figures';

export function EntryDetail({ entry }: { entry: LogEntry }): ReactElement {
    const { updateNote, deleteEntry } = useLog();
    const [note, setNote] = useState(entry.note);
    const [hasSaveFailed, setHasSaveFailed] = useState(false);
    const [openSheet, setOpenSheet] = useState<'delete' | 'leave' | null>(null);
    const [isLeaving, setIsLeaving] = useState(false);

    // Navigation waits for the render that disables `usePreventRemove`.
    usePreventRemove(note !== entry.note && !isLeaving, () => setOpenSheet('leave'));
    useEffect(() => {
        if (isLeaving) {
            router.back();
        }
    }, [isLeaving]);

    function saveNote(): void {
        Keyboard.dismiss();
        const isSaved = note === entry.note || updateNote(entry, note);
        setHasSaveFailed(!isSaved);
        setIsLeaving(isSaved);
    }

    function discardNote(): void {
        setOpenSheet(null);
        setIsLeaving(true);
    }

    function handleDelete(): boolean {
        const isDeleted = deleteEntry(entry.id);
        setIsLeaving(isDeleted);
        return isDeleted;
    }

    return (
        <DetailScreen
            title={getChallenge(entry.challengeId).name}
            subtitle={formatStartTime(entry)}
            onBack={router.back}
            notices={hasSaveFailed && <Banner message={SAVE_FAILED_MESSAGE} />}
            actions={
                <ButtonRow>
                    <Button
                        variant="secondaryDanger"
                        icon={Trash}
                        label="Delete"
                        flexGrow={1}
                        onPress={() => setOpenSheet('delete')}
                    />
                    <Button label="Save note" flexGrow={3} onPress={saveNote} />
                </ButtonRow>
            }
        >
            <EntryFigures entry={entry} />
            <NoteCard note={note} onChange={setNote} />
            {openSheet === 'delete' && (
                <DeleteEntrySheet
                    entry={entry}
                    onDelete={handleDelete}
                    onClose={() => setOpenSheet(null)}
                />
            )}
            {openSheet === 'leave' && (
                <ConfirmSheet
                    title="Leave without saving?"
                    message="Your changes to the note have not been saved."
                    confirmLabel="Discard changes"
                    cancelLabel="Keep editing"
                    onConfirm={discardNote}
                    onDismiss={() => setOpenSheet(null)}
                />
            )}
        </DetailScreen>
    );
}
