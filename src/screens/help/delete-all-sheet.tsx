import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/feedback/banner';
import { TextField } from '@/components/forms/text-field';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { useLog } from '@/hooks/use-log';

import { describeDeletion } from './describe-deletion';

type DeleteAllSheetProps = { onDeleted(): void; onDismiss(): void };

const CONFIRMATION_WORD = 'DELETE';
const INSTRUCTION = `Type ${CONFIRMATION_WORD} to confirm`;

const styles = StyleSheet.create((theme) => ({
    field: { fontFamily: theme.fonts.bold },
}));

export function DeleteAllSheet({ onDeleted, onDismiss }: DeleteAllSheetProps): ReactElement {
    const { entries, unreadableCount, deleteAllActivity } = useLog();
    const [typedText, setTypedText] = useState('');
    const [failureCount, setFailureCount] = useState(0);

    function confirmDeletion(): void {
        Keyboard.dismiss();
        if (deleteAllActivity()) {
            onDeleted();
        } else {
            setFailureCount(failureCount + 1);
        }
    }

    return (
        <ConfirmSheet
            title="Delete all activity?"
            message={`${describeDeletion(entries.length, unreadableCount)} ${INSTRUCTION}.`}
            confirmLabel="Delete all activity"
            isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
            onConfirm={confirmDeletion}
            onDismiss={onDismiss}
        >
            <TextField
                aria-label={INSTRUCTION}
                value={typedText}
                onChangeText={setTypedText}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
                style={styles.field}
            />
            {failureCount > 0 && (
                // A new `key` remounts the banner, so that a repeated failure is announced too.
                <Banner
                    key={failureCount}
                    message="Could not delete everything — free some space and try again"
                />
            )}
        </ConfirmSheet>
    );
}
