import range from 'lodash/range';

import type { ClockArea } from './settings';

/** Position 12 is in front of the user, and position 3 is to the right. */
export const CLOCK_POSITIONS = range(1, 13);
export const QUARTER_POSITIONS = [3, 6, 9, 12];

export const AREA_POSITIONS: Record<ClockArea, number[]> = {
    whole: CLOCK_POSITIONS,
    front: [9, 10, 11, 12, 1, 2, 3],
    back: [3, 4, 5, 6, 7, 8, 9],
    right: [12, 1, 2, 3, 4, 5, 6],
    left: [6, 7, 8, 9, 10, 11, 12],
};

/** Reduces any integer `value` modulo 12 to a position from 1 to 12. */
export function wrapPosition(value: number): number {
    const remainder = value % 12;
    return remainder > 0 ? remainder : remainder + 12;
}
