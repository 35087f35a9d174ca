import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CLOCK_POSITIONS } from '@/domain/clock';

import {
    DISC_RADIUS,
    HUB_RADIUS,
    MARKER_DISTANCE,
    getDegrees,
    getPoint,
    getSectorPath,
} from './geometry';
import { DialText, PositionCircle } from './shapes';

const FACE_VARIANTS = {
    regular: { discColor: 'surface', markerRadius: 26, fontSize: 26 },
    /** Shows on a card, and stays legible at a small size. */
    thumbnail: { discColor: 'background', markerRadius: 31, fontSize: 40 },
} as const;

const TARGET_RADIUS = 37;
const TARGET_SECTOR = { span: 1, innerRadius: HUB_RADIUS, outerRadius: MARKER_DISTANCE, gap: 0 };
const ARROW_PATH = 'M0 -57V-92M-11 -80L0 -92L11 -80';

type NumberFaceProps = { positions: number[]; variant?: keyof typeof FACE_VARIANTS };

export function NumberFace({ positions, variant = 'regular' }: NumberFaceProps): ReactElement {
    const { discColor, markerRadius, fontSize } = FACE_VARIANTS[variant];
    const { colors } = useUnistyles().theme;
    const unusedPositions = CLOCK_POSITIONS.filter((position) => !positions.includes(position));

    return (
        <G>
            <Circle r={DISC_RADIUS} fill={colors[discColor]} />
            {unusedPositions.map((position) => (
                <PositionCircle
                    key={position}
                    position={position}
                    distance={MARKER_DISTANCE}
                    r={5}
                    fill={colors.border}
                />
            ))}
            {positions.map((position) => (
                <G key={position}>
                    <PositionCircle
                        position={position}
                        distance={MARKER_DISTANCE}
                        r={markerRadius}
                        fill={colors.surfaceRaised}
                    />
                    <DialText
                        {...getPoint(position, MARKER_DISTANCE)}
                        text={position}
                        fontSize={fontSize}
                        color={colors.text}
                    />
                </G>
            ))}
        </G>
    );
}

type NumberTargetProps = {
    position: number;
    isFirst: boolean;
    /** Replaces the arrow when there are two targets. */
    label?: string;
};

export function NumberTarget({ position, isFirst, label }: NumberTargetProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const fillColor = isFirst ? colors.accent : colors.text;
    const strokeColor = isFirst ? colors.accentStroke : colors.text;

    return (
        <G>
            <Path
                d={getSectorPath({ ...TARGET_SECTOR, position })}
                fill={fillColor}
                fillOpacity={0.2}
            />
            {label === undefined ? (
                <Path
                    d={ARROW_PATH}
                    transform={`rotate(${getDegrees(position)})`}
                    fill="none"
                    stroke={strokeColor}
                    strokeWidth={7}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            ) : (
                <DialText
                    {...getPoint(position, 76)}
                    text={label}
                    fontSize={label.length === 1 ? 32 : 20}
                    color={isFirst ? colors.accentOutline : colors.text}
                />
            )}
            <PositionCircle
                position={position}
                distance={MARKER_DISTANCE}
                r={TARGET_RADIUS - 1}
                fill={fillColor}
                stroke={isFirst ? colors.accentOutline : colors.text}
                strokeWidth={2}
            />
            <DialText
                {...getPoint(position, MARKER_DISTANCE)}
                text={position}
                fontSize={40}
                color={isFirst ? colors.onAccent : colors.background}
            />
        </G>
    );
}
