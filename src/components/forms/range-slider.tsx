import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { NumberRange } from '@/domain/number-range';

type RangeSliderProps = {
    label: string;
    range: NumberRange;
    value: number;
    /** What a screen reader says for `value`. */
    valueText: string;
    /** An accessibility action can pass a `value` that is one step outside `range`. */
    onChange(value: number): void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The native slider ignores `aria-*` props, so the view around it is the accessible control. */
export function RangeSlider({
    label,
    range,
    value,
    valueText,
    onChange,
}: RangeSliderProps): ReactElement {
    const { theme } = useUnistyles();

    function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
        onChange(nativeEvent.actionName === 'increment' ? value + range.step : value - range.step);
    }

    return (
        <View
            accessible
            // iOS gives `role="slider"` no adjustable trait.
            accessibilityRole="adjustable"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAction}
            aria-label={label}
            aria-valuemin={range.min}
            aria-valuemax={range.max}
            // The native accessibility value is an integer. `valueText` carries the exact value.
            aria-valuenow={Math.round(value)}
            aria-valuetext={valueText}
        >
            <View aria-hidden>
                <Slider
                    testID="native-slider"
                    minimumValue={range.min}
                    maximumValue={range.max}
                    step={range.step}
                    value={value}
                    onValueChange={onChange}
                    tapToSeek
                    minimumTrackTintColor={theme.colors.accentStroke}
                    maximumTrackTintColor={theme.colors.surfaceRaised}
                    thumbTintColor={theme.colors.text}
                    thumbSize={28}
                    style={{ height: theme.minTouchSize }}
                />
            </View>
        </View>
    );
}
