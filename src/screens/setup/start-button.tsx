import Play from 'lucide-react-native/icons/play';
import { useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/button';
import type { NumberField } from '@/components/forms/use-number-field';
import type { Challenge } from '@/domain/challenges/types';
import { useStartSession } from '@/hooks/use-start-session';

type StartButtonProps = { challenge: Challenge; fields: NumberField[] };

/** Commits `fields` first. When one needed a correction, Setup stays open to show its hint. */
export function StartButton({ challenge, fields }: StartButtonProps): ReactElement {
    const startSession = useStartSession(challenge);
    const wereFieldsValidOnPointerDown = useRef(true);

    function commitFields(): boolean {
        return fields.map((field) => field.commitText()).every(Boolean);
    }

    // A pointer can blur a field, and so commit it, before the press arrives.
    function handlePointerDown(): void {
        wereFieldsValidOnPointerDown.current = commitFields();
    }

    function handlePress(): void {
        const areFieldsValid = commitFields() && wereFieldsValidOnPointerDown.current;
        wereFieldsValidOnPointerDown.current = true;
        Keyboard.dismiss();
        if (areFieldsValid) {
            startSession();
        }
    }

    return (
        <Button
            variant="accent"
            icon={Play}
            isIconFilled
            label="Start"
            onPointerDown={handlePointerDown}
            onPress={handlePress}
        />
    );
}
