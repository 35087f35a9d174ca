import clamp from 'lodash/clamp';

export type NumberRange = { min: number; max: number; step: number };

/** How typed text was changed to give a value in its range. */
export type Correction = 'clamped' | 'rounded' | 'restored';

type ParsedNumber = { value: number; correction: Correction | null };

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Converts the full-width and Arabic-script digits and separators that phone keypads produce. */
function normalizeNumberText(text: string): string {
    return (
        text
            .normalize('NFKC')
            .trim()
            .replace(/[,。\u066b]/, '.')
            // In both Arabic-script ranges, the last hexadecimal digit of the code is the value.
            .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    );
}

/** Parses `text` with a decimal point or comma. Non-numeric `text` gives `previousValue`. */
export function parseTypedNumber(
    text: string,
    range: NumberRange,
    previousValue: number,
): ParsedNumber {
    const normalizedText = normalizeNumberText(text);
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
