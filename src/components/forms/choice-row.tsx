import { useState, type ReactElement } from 'react';

import { ChoiceList, type ChoiceListProps } from './choice-list';
import { Button } from '../buttons/button';
import { LinkRow } from '../layout/link-row';
import { Sheet } from '../overlays/sheet';

type ChoiceRowProps<Value> = ChoiceListProps<Value> & { explanation: string };

/** A row that shows the selected choice, and opens a sheet in which one tap changes it. */
export function ChoiceRow<Value extends string | number>({
    explanation,
    onSelect,
    ...listProps
}: ChoiceRowProps<Value>): ReactElement {
    const { label, choices, selectedValue } = listProps;
    const [isOpen, setIsOpen] = useState(false);

    function selectValue(value: Value): void {
        onSelect(value);
        setIsOpen(false);
    }

    return (
        <>
            <LinkRow
                label={label}
                value={choices.find((choice) => choice.value === selectedValue)?.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={label} message={explanation} onDismiss={() => setIsOpen(false)}>
                    <ChoiceList hasCard={false} onSelect={selectValue} {...listProps} />
                    <Button variant="secondary" label="Close" onPress={() => setIsOpen(false)} />
                </Sheet>
            )}
        </>
    );
}
