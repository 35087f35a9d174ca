import { useState } from 'react';

import { parseTypedNumber, type Correction, type NumberRange } from '@/domain/number-range';

export type NumberField = {
    /** Text that was typed and is not yet committed. */
    typedText: string | null;
    /** How the last change was corrected. */
    correction: Correction | null;
    changeText(text: string): void;
    /** Applies `typedText`. Returns false when it had to be corrected. */
    commitText(): boolean;
    setValue(value: number): void;
    addToValue(amount: number): void;
};

export function useNumberField(
    value: number,
    range: NumberRange,
    onChange: (value: number) => void,
): NumberField {
    const [typedText, setTypedText] = useState<string | null>(null);
    const [correction, setCorrection] = useState<Correction | null>(null);

    function changeText(text: string): void {
        setTypedText(text);
        setCorrection(null);
    }

    function applyText(text: string): boolean {
        const parsed = parseTypedNumber(text, range, value);
        setTypedText(null);
        setCorrection(parsed.correction);
        if (parsed.value !== value) {
            onChange(parsed.value);
        }
        return parsed.correction === null;
    }

    function addToValue(amount: number): void {
        const shownValue = parseTypedNumber(typedText ?? String(value), range, value).value;
        applyText(String(shownValue + amount));
    }

    return {
        typedText,
        correction,
        changeText,
        commitText: () => typedText === null || applyText(typedText),
        setValue: (newValue) => applyText(String(newValue)),
        addToValue,
    };
}
