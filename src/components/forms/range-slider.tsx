import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { NumberRange } from '@/domain/number-range';

type RangeSliderProps = {
    label: string;
    range: NumberRange;
    value: number;
    /** What a screen reader says for `value`. */
    valueText: string;
    onChange(value: number): void;
};

export function RangeSlider({
    label,
    range,
    value,
    valueText,
    onChange,
}: RangeSliderProps): ReactElement {
    const { theme } = useUnistyles();

    return (
        <Slider
            role="slider"
            aria-label={label}
            aria-valuemin={range.min}
            aria-valuemax={range.max}
            // The native accessibility value is an integer. `valueText` carries the exact value.
            aria-valuenow={Math.round(value)}
            aria-valuetext={valueText}
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            value={value}
            onValueChange={onChange}
            tapToSeek
            minimumTrackTintColor={theme.colors.accentStroke}
            maximumTrackTintColor={theme.colors.border}
            thumbTintColor={theme.colors.text}
            thumbSize={28}
            style={{ height: theme.minTouchSize }}
        />
    );
}
