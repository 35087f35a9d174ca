import type { Level } from './settings';

export type ColourId = 'red' | 'yellow' | 'pink' | 'blue' | 'white' | 'green';

export type ColourSegment = { id: ColourId; name: string; position: number };

const FOUR_SEGMENTS: ColourSegment[] = [
    { id: 'red', name: 'Red', position: 12 },
    { id: 'yellow', name: 'Yellow', position: 3 },
    { id: 'blue', name: 'Blue', position: 6 },
    { id: 'green', name: 'Green', position: 9 },
];

const SIX_SEGMENTS: ColourSegment[] = [
    { id: 'red', name: 'Red', position: 12 },
    { id: 'yellow', name: 'Yellow', position: 2 },
    { id: 'pink', name: 'Pink', position: 4 },
    { id: 'blue', name: 'Blue', position: 6 },
    { id: 'white', name: 'White', position: 8 },
    { id: 'green', name: 'Green', position: 10 },
];

export function getColourSegments(level: Level): ColourSegment[] {
    return level === 1 ? FOUR_SEGMENTS : SIX_SEGMENTS;
}

/** The segments at `positions`, in the order of `positions`. */
export function getSegmentsAt(segments: ColourSegment[], positions: number[]): ColourSegment[] {
    return positions.flatMap((position) =>
        segments.filter((segment) => segment.position === position),
    );
}
