/**
 * A browser scrolls a view with `overflow: hidden` to reveal a focused child, which shifts a sheet
 * that is still sliding in. A native view only clips.
 */
export function preventHiddenOverflowScroll(): void {
    document.addEventListener(
        'scroll',
        ({ target }) => {
            if (
                target instanceof HTMLDivElement &&
                getComputedStyle(target).overflowY === 'hidden'
            ) {
                target.scrollTop = 0;
            }
        },
        { capture: true },
    );
}
