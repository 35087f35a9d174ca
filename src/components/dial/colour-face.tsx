import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColourSegment } from '@/domain/colours';

import { getPoint } from './geometry';
import { ColourSector, DialText, PositionCircle } from './shapes';

type NamedSegmentProps = {
    segment: ColourSegment;
    segmentCount: number;
    isTarget?: boolean;
    /** The stepping order, when there are two targets. */
    label?: string;
};

const INNER_RADIUS = 56;
const NAME_DISTANCE = 106;
const LINE_OFFSET = 14;

export function NamedSegment({
    segment,
    segmentCount,
    isTarget = false,
    label,
}: NamedSegmentProps): ReactElement {
    const { theme } = useUnistyles();
    const color = theme.foregroundColors[theme.challengeFills[segment.id].foregroundStyle];
    const { x, y } = getPoint(segment.position, isTarget ? 120 : NAME_DISTANCE);

    return (
        <G>
            <ColourSector
                segment={segment}
                isTarget={isTarget}
                span={12 / segmentCount}
                innerRadius={INNER_RADIUS}
                outerRadius={isTarget ? 176 : 152}
                gap={6}
            />
            <DialText
                x={x}
                y={label === undefined ? y : y + LINE_OFFSET}
                text={segment.name}
                fontSize={isTarget ? 28 : 23}
                color={color}
            />
            {label !== undefined && (
                <DialText x={x} y={y - LINE_OFFSET} text={label} fontSize={23} color={color} />
            )}
        </G>
    );
}

type ColourFaceProps = { segments: ColourSegment[]; positions: number[] };

export function ColourFace({ segments, positions }: ColourFaceProps): ReactElement {
    const { theme } = useUnistyles();

    return (
        <G>
            {segments.map((segment) =>
                positions.includes(segment.position) ? (
                    <NamedSegment
                        key={segment.id}
                        segment={segment}
                        segmentCount={segments.length}
                    />
                ) : (
                    <PositionCircle
                        key={segment.id}
                        position={segment.position}
                        distance={NAME_DISTANCE}
                        r={5}
                        fill={theme.colors.border}
                    />
                ),
            )}
        </G>
    );
}
