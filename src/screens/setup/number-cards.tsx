import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Hint } from '@/components/feedback/hint';
import { RangeSlider } from '@/components/forms/range-slider';
import type { NumberField } from '@/components/forms/use-number-field';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/primitives/text';
import { formatCount, formatInterval, pluralizeNoun } from '@/domain/format';
import type { Correction } from '@/domain/number-range';
import { DURATION_MIN_RANGE, INTERVAL_SEC_RANGE, type ChallengeSettings } from '@/domain/settings';

import { NumberInput } from './number-input';

type NumberCardProps = { settings: ChallengeSettings; field: NumberField };

const INTERVAL_HINTS: Record<Correction, string> = {
    clamped: 'The interval must be between 1.0 and 10.0 seconds.',
    rounded: 'The interval goes in steps of 0.5 seconds.',
    restored: 'Type a number between 1.0 and 10.0 seconds.',
};

const DURATION_HINTS: Record<Correction, string> = {
    clamped: 'The length must be between 1 and 60 minutes.',
    rounded: 'The length goes in whole minutes.',
    restored: 'Type a number between 1 and 60 minutes.',
};

const styles = StyleSheet.create((theme) => ({
    slider: { marginTop: -theme.space(2) },
    sliderEnds: { flexDirection: 'row', justifyContent: 'space-between' },
}));

function countPrompts(durationMin: number, intervalSec: number): number {
    return Math.floor((durationMin * 60) / intervalSec);
}

export function IntervalCard({ settings: { intervalSec }, field }: NumberCardProps): ReactElement {
    return (
        <Card title="Prompt interval" caption={`${countPrompts(1, intervalSec)} a minute`}>
            <NumberInput
                testID="interval-input"
                label="Prompt interval"
                unit="seconds"
                valueText={intervalSec.toFixed(1)}
                step={INTERVAL_SEC_RANGE.step}
                field={field}
            />
            <Hint text={field.correction && INTERVAL_HINTS[field.correction]} />
            <View style={styles.slider}>
                <RangeSlider
                    label="Prompt interval"
                    range={INTERVAL_SEC_RANGE}
                    value={intervalSec}
                    valueText={formatInterval(intervalSec, 'seconds')}
                    onChange={field.setValue}
                />
                <View aria-hidden style={styles.sliderEnds}>
                    <Text variant="caption" color="textMuted">
                        Faster
                    </Text>
                    <Text variant="caption" color="textMuted">
                        Slower
                    </Text>
                </View>
            </View>
        </Card>
    );
}

export function DurationCard({ settings, field }: NumberCardProps): ReactElement {
    const promptCount = countPrompts(settings.durationMin, settings.intervalSec);

    return (
        <Card title="Session length" caption={formatCount(promptCount, 'prompt')}>
            <NumberInput
                testID="duration-input"
                label="Session length"
                unit={pluralizeNoun('minute', settings.durationMin)}
                valueText={String(settings.durationMin)}
                step={DURATION_MIN_RANGE.step}
                field={field}
            />
            <Hint text={field.correction && DURATION_HINTS[field.correction]} />
        </Card>
    );
}
