/**
 * A browser scrolls a view with `overflow: hidden` to reveal a focused child, which shifts a sheet
 * that is still sliding in. A native view only clips.
 */
function resetHiddenScroll({ target }: Event): void {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
    }
}

/** On a phone, pressing a button does not blur the field that is being edited. */
function keepFieldFocus(event: MouseEvent): void {
    const isOnButton = event.target instanceof Element && event.target.closest('button') !== null;
    if (isOnButton && document.activeElement instanceof HTMLInputElement) {
        event.preventDefault();
    }
}

/** Removes browser behaviour that a phone does not have, so that `src/` need not allow for it. */
export function simulateNativeBehaviour(): void {
    document.addEventListener('scroll', resetHiddenScroll, { capture: true });
    document.addEventListener('mousedown', keepFieldFocus);
}
