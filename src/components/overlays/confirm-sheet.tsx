import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from './sheet';
import { Button } from '../buttons/button';

type ConfirmSheetProps = SheetProps & {
    confirmLabel: string;
    cancelLabel?: string;
    isConfirmDisabled?: boolean;
    onConfirm(): void;
};

/** Asks before a destructive action. `children` appear above the buttons. */
export function ConfirmSheet({
    confirmLabel,
    cancelLabel = 'Cancel',
    isConfirmDisabled,
    onConfirm,
    children,
    ...sheetProps
}: ConfirmSheetProps): ReactElement {
    return (
        <Sheet {...sheetProps}>
            {children}
            <Button
                variant="danger"
                label={confirmLabel}
                disabled={isConfirmDisabled}
                onPress={onConfirm}
            />
            <Button variant="secondary" label={cancelLabel} onPress={sheetProps.onDismiss} />
        </Sheet>
    );
}
