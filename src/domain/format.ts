/** `1234567` gives `1,234,567`, whatever the device's locale. */
export function formatInteger(value: number): string {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function pluralizeNoun(noun: string, count: number): string {
    return count === 1 ? noun : `${noun}s`;
}

/** `(1, 'step')` gives `1 step`, and `(1040, 'step')` gives `1,040 steps`. */
export function formatCount(count: number, noun: string): string {
    return `${formatInteger(count)} ${pluralizeNoun(noun, count)}`;
}

/** `134` gives `2:14`. */
export function formatDuration(durationSec: number): string {
    const seconds = String(durationSec % 60).padStart(2, '0');
    return `${Math.floor(durationSec / 60)}:${seconds}`;
}

/** `3` gives `3.0 s`. */
export function formatInterval(intervalSec: number, unit: 's' | 'seconds' = 's'): string {
    return `${intervalSec.toFixed(1)} ${unit}`;
}
