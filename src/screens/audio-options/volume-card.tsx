import type { ReactElement } from 'react';

import { Hint } from '@/components/feedback/hint';
import { RangeSlider } from '@/components/forms/range-slider';
import { Stepper } from '@/components/forms/stepper';
import { useNumberField } from '@/components/forms/use-number-field';
import { Card } from '@/components/layout/card';
import { VOLUME_RANGE } from '@/domain/settings';

type VolumeCardProps = { volume: number; onChange(volume: number): void };

const BUTTON_STEP = 10;

export function VolumeCard({ volume, onChange }: VolumeCardProps): ReactElement {
    const field = useNumberField(volume, VOLUME_RANGE, onChange);

    return (
        <Card title="Volume" value={String(volume)}>
            <Stepper
                label="Volume"
                onStep={(direction) => field.addToValue(direction * BUTTON_STEP)}
            >
                <RangeSlider
                    label="Volume"
                    range={VOLUME_RANGE}
                    value={volume}
                    valueText={String(volume)}
                    onChange={field.setValue}
                />
            </Stepper>
            <Hint text={field.correction && 'The volume must be between 0 and 100.'} />
        </Card>
    );
}
