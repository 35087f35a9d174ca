import { useState, type ReactElement } from 'react';

import { formatStartTime } from '@/domain/activity/dates';
import type { LogEntry } from '@/domain/activity/log-entry';
import { getChallenge } from '@/domain/challenges/catalog';

import { ConfirmSheet } from './confirm-sheet';
import { Banner } from '../feedback/banner';

type DeleteEntrySheetProps = {
    entry: LogEntry;
    /** Returns whether the entry was deleted. */
    onDelete(entryId: string): boolean;
    onClose(): void;
};

export function DeleteEntrySheet({
    entry,
    onDelete,
    onClose,
}: DeleteEntrySheetProps): ReactElement {
    const [hasFailed, setHasFailed] = useState(false);
    const challengeName = getChallenge(entry.challengeId).name;

    function confirmDelete(): void {
        if (onDelete(entry.id)) {
            onClose();
        } else {
            setHasFailed(true);
        }
    }

    return (
        <ConfirmSheet
            title="Delete this entry?"
            message={`${challengeName}, ${formatStartTime(entry)}. This cannot be undone.`}
            confirmLabel="Delete entry"
            onConfirm={confirmDelete}
            onDismiss={onClose}
        >
            {hasFailed && <Banner message="Could not delete — free some space and try again" />}
        </ConfirmSheet>
    );
}
