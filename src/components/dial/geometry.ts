/** The dial is drawn on a 360 grid whose origin is its centre. */
export const GRID_RADIUS = 180;
export const DISC_RADIUS = 179;
export const MARKER_DISTANCE = 140;
export const HUB_RADIUS = 42;

export type Point = { x: number; y: number };

export type Sector = {
    position: number;
    /** The sector's width in clock positions. */
    span: number;
    innerRadius: number;
    outerRadius: number;
    /** The distance between this sector and each neighbour. */
    gap: number;
};

export function getViewBox(radius: number): string {
    return `${-radius} ${-radius} ${radius * 2} ${radius * 2}`;
}

export function getDegrees(position: number): number {
    return position * 30;
}

/** `position` may be fractional. */
export function getPoint(position: number, radius: number): Point {
    const radians = (position / 6) * Math.PI;
    return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function getSectorPath({ position, span, innerRadius, outerRadius, gap }: Sector): string {
    function getCorner(side: -1 | 1, radius: number): string {
        const gapInPositions = (Math.asin(gap / 2 / radius) / Math.PI) * 6;
        const { x, y } = getPoint(position + side * (span / 2 - gapInPositions), radius);
        return `${x.toFixed(2)} ${y.toFixed(2)}`;
    }

    return [
        `M${getCorner(-1, outerRadius)}`,
        `A${outerRadius} ${outerRadius} 0 0 1 ${getCorner(1, outerRadius)}`,
        `L${getCorner(1, innerRadius)}`,
        `A${innerRadius} ${innerRadius} 0 0 0 ${getCorner(-1, innerRadius)}`,
        'Z',
    ].join('');
}
