import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { getDegrees, getPoint, getSectorPath, type Point } from '@/components/dial/geometry';
import { DialText, PositionCircle } from '@/components/dial/shapes';
import { CLOCK_POSITIONS } from '@/domain/clock';

import { Shadow, Stroke } from './primitives';
import { usePalette } from './use-palette';

const DISC_RADIUS = 166;
const MARKER_DISTANCE = 136;
/** The vertical scale that turns the dial into a floor seen from the side. */
const FLOOR_SCALE = 0.42;
/** In clock positions. It puts 12 ahead of a person who faces right, and hides no quarter. */
const VIEW_ROTATION = 2;

const TARGET_SECTOR = { position: 12, span: 1.3, innerRadius: 8, outerRadius: DISC_RADIUS, gap: 0 };
const ARROW_PATH = 'M-44 0H-27M-33 -6L-27 0L-33 6';

export function getFloorPoint(position: number): Point {
    const { x, y } = getPoint(position + VIEW_ROTATION, MARKER_DISTANCE);
    return { x, y: y * FLOOR_SCALE };
}

type MarkerProps = Point & { position: number; isTarget: boolean };

export function Marker({ x, y, position, isTarget }: MarkerProps): ReactElement {
    const palette = usePalette();

    return (
        <G>
            <Circle
                cx={x}
                cy={y}
                r={isTarget ? 19 : 14}
                fill={isTarget ? palette.black : palette.white}
            />
            <DialText
                x={x}
                y={y}
                text={position}
                fontSize={isTarget ? 22 : 16}
                color={isTarget ? palette.accent : palette.black}
            />
        </G>
    );
}

/** Points at (`x`, `y`). It is drawn outside the floor's transform, which would skew it. */
function TargetArrow({ x, y }: Point): ReactElement {
    const degrees = (Math.atan2(y, x) * 180) / Math.PI;

    return (
        <G transform={`translate(${x} ${y}) rotate(${degrees})`}>
            <Stroke d={ARROW_PATH} width={3.5} />
        </G>
    );
}

type FloorDialProps = { numberedPositions: number[]; target: number };

/** The clock as a floor in perspective, centred on the origin. */
export function FloorDial({ numberedPositions, target }: FloorDialProps): ReactElement {
    const palette = usePalette();

    return (
        <G>
            <G transform={`scale(1 ${FLOOR_SCALE}) rotate(${getDegrees(target + VIEW_ROTATION)})`}>
                <Shadow rx={DISC_RADIUS} ry={DISC_RADIUS} />
                <Path d={getSectorPath(TARGET_SECTOR)} fill={palette.white} fillOpacity={0.65} />
                {CLOCK_POSITIONS.map((position) => (
                    <PositionCircle
                        key={position}
                        position={position}
                        distance={MARKER_DISTANCE}
                        r={6}
                        fill={palette.white}
                    />
                ))}
            </G>
            <TargetArrow {...getFloorPoint(target)} />
            {numberedPositions.map((position) => (
                <Marker
                    key={position}
                    {...getFloorPoint(position)}
                    position={position}
                    isTarget={position === target}
                />
            ))}
        </G>
    );
}
