import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CLOCK_POSITIONS } from '@/domain/clock';

import {
    DISC_RADIUS,
    HUB_RADIUS,
    MARKER_ORBIT,
    getDegrees,
    getPoint,
    getSectorPath,
} from './geometry';
import { DialText, PositionCircle } from './shapes';

const MARKER_RADIUS = 26;
const TARGET_RADIUS = 37;
const TARGET_SECTOR = { span: 1, innerRadius: HUB_RADIUS, outerRadius: MARKER_ORBIT, gap: 0 };
const ARROW_PATH = 'M0 -57V-92M-11 -80L0 -92L11 -80';

export function NumberFace({ positions }: { positions: number[] }): ReactElement {
    const { colors } = useUnistyles().theme;
    const unusedPositions = CLOCK_POSITIONS.filter((position) => !positions.includes(position));

    return (
        <G>
            <Circle r={DISC_RADIUS} fill={colors.surface} />
            {unusedPositions.map((position) => (
                <PositionCircle
                    key={position}
                    position={position}
                    orbit={MARKER_ORBIT}
                    r={5}
                    fill={colors.border}
                />
            ))}
            {positions.map((position) => (
                <G key={position}>
                    <PositionCircle
                        position={position}
                        orbit={MARKER_ORBIT}
                        r={MARKER_RADIUS}
                        fill={colors.surfaceRaised}
                    />
                    <DialText
                        {...getPoint(position, MARKER_ORBIT)}
                        text={position}
                        fontSize={26}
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
                orbit={MARKER_ORBIT}
                r={TARGET_RADIUS - 1}
                fill={fillColor}
                stroke={isFirst ? colors.accentOutline : colors.text}
                strokeWidth={2}
            />
            <DialText
                {...getPoint(position, MARKER_ORBIT)}
                text={position}
                fontSize={40}
                color={isFirst ? colors.onAccent : colors.background}
            />
        </G>
    );
}
