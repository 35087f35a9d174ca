import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_NOTE_LENGTH } from '@/domain/activity/log-entry';

import { TextField } from './text-field';
import { Card } from '../layout/card';

type NoteCardProps = { note: string; onChange(note: string): void };

const styles = StyleSheet.create((theme) => ({
    input: { minHeight: theme.space(28), textAlignVertical: 'top' },
}));

export function NoteCard({ note, onChange }: NoteCardProps): ReactElement {
    return (
        <Card
            title="Note"
            caption={note === '' ? 'Optional' : `${note.length} / ${MAX_NOTE_LENGTH}`}
        >
            <TextField
                testID="note-input"
                aria-label="Note"
                placeholder="How did it go?"
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={note}
                onChangeText={onChange}
                style={styles.input}
            />
        </Card>
    );
}
