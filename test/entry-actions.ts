import { fireEvent, screen } from 'expo-router/testing-library';

/** Jest runs no gesture recogniser, so this sends the event that starts a swipe. */
export function swipeEntry(rowIndex: number) {
    fireEvent(screen.getAllByTestId('log-entry')[rowIndex], 'swipeableOpenStartDrag');
}
