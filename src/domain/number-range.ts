import clamp from 'lodash/clamp';

export type NumberRange = { min: number; max: number; step: number };

/** How typed text was changed to give a value in its range. */
export type Correction = 'clamped' | 'rounded' | 'restored';

type ParsedNumber = { value: number; correction: Correction | null };

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses `text` with a decimal point or comma. Non-numeric `text` gives `previousValue`. */
export function parseTypedNumber(
    text: string,
    range: NumberRange,
    previousValue: number,
): ParsedNumber {
    // NFKC converts the full-width digits and punctuation of Chinese and Japanese keyboards.
    const normalizedText = text.normalize('NFKC').trim().replace(/[,。]/, '.');
    if (!DECIMAL_PATTERN.test(normalizedText)) {
        return { value: previousValue, correction: 'restored' };
    }

    const typedValue = Number(normalizedText);
    const clampedValue = clamp(typedValue, range.min, range.max);
    if (clampedValue !== typedValue) {
        return { value: clampedValue, correction: 'clamped' };
    }

    const roundedValue = Math.round(typedValue / range.step) * range.step;
    return { value: roundedValue, correction: roundedValue === typedValue ? null : 'rounded' };
}
