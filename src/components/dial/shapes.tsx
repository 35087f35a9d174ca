import type { ReactElement } from 'react';
import { Circle, Path, Text as SvgText, type CircleProps } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColourSegment } from '@/domain/colours';

import { getPoint, getSectorPath, type Point, type Sector } from './geometry';

type DialTextProps = Point & { text: string | number; fontSize: number; color: string };

/** Half of Inter's cap height. Baseline alignment attributes differ between the platforms. */
const BASELINE_OFFSET_EM = 0.364;

/** Text centred on a point. */
export function DialText({ x, y, text, fontSize, color }: DialTextProps): ReactElement {
    const { theme } = useUnistyles();

    return (
        <SvgText
            x={x}
            y={y + fontSize * BASELINE_OFFSET_EM}
            textAnchor="middle"
            fontFamily={theme.fonts.extraBold}
            fontSize={fontSize}
            fill={color}
        >
            {text}
        </SvgText>
    );
}

type PositionCircleProps = CircleProps & { position: number; distance: number };

/** A circle centred on `position`, at `distance` from the dial's centre. */
export function PositionCircle({
    position,
    distance,
    ...circleProps
}: PositionCircleProps): ReactElement {
    const { x, y } = getPoint(position, distance);

    return <Circle cx={x} cy={y} {...circleProps} />;
}

type ColourSectorProps = Omit<Sector, 'position'> & { segment: ColourSegment; isTarget?: boolean };

export function ColourSector({
    segment,
    isTarget = false,
    ...sector
}: ColourSectorProps): ReactElement {
    const { theme } = useUnistyles();
    const fill = theme.challengeFills[segment.id];

    return (
        <Path
            d={getSectorPath({ ...sector, position: segment.position })}
            fill={fill.color}
            stroke={isTarget ? theme.colors.text : fill.outline}
            strokeWidth={isTarget ? 6 : 2}
            strokeLinejoin="round"
        />
    );
}
