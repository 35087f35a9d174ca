export type Coordinates = [x: number, y: number];

/** Clockwise from the positive x-axis. */
export function getDirectionDegrees(start: Coordinates, end: Coordinates): number {
    return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function getCirclePath([x, y]: Coordinates, radius: number): string {
    const arc = `a${radius} ${radius} 0 0 0`;
    return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

/** A capsule that tapers from a circle at `start` to a circle at `end`. */
export function getCapsulePath(
    start: Coordinates,
    end: Coordinates,
    startRadius: number,
    endRadius: number,
): string {
    const normalAngle = Math.atan2(end[1] - start[1], end[0] - start[0]) + Math.PI / 2;

    function getEdgePoint([x, y]: Coordinates, offset: number): string {
        const edgeX = x + offset * Math.cos(normalAngle);
        const edgeY = y + offset * Math.sin(normalAngle);
        return `${edgeX.toFixed(2)} ${edgeY.toFixed(2)}`;
    }

    return [
        `M${getEdgePoint(start, startRadius)}`,
        `L${getEdgePoint(end, endRadius)}`,
        `A${endRadius} ${endRadius} 0 0 0 ${getEdgePoint(end, -endRadius)}`,
        `L${getEdgePoint(start, -startRadius)}`,
        `A${startRadius} ${startRadius} 0 0 0 ${getEdgePoint(start, startRadius)}`,
        'Z',
    ].join('');
}
