import { useLayoutEffect, useRef, type ReactElement } from 'react';

import { Button, type ButtonProps } from './button';

const GUARD_MS = 500;

/** Ignores presses for `GUARD_MS` after it mounts, so that a tremor cannot undo the tap before. */
export function GuardedButton({ onPress, ...buttonProps }: ButtonProps): ReactElement {
    const mountedAtMs = useRef(0);

    useLayoutEffect(() => {
        mountedAtMs.current = performance.now();
    }, []);

    function handlePress(): void {
        if (performance.now() - mountedAtMs.current >= GUARD_MS) {
            onPress();
        }
    }

    return <Button onPress={handlePress} {...buttonProps} />;
}
