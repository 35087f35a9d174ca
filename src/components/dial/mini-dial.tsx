import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { Challenge, ChallengeGlyph } from '@/domain/challenges/types';
import { CLOCK_POSITIONS } from '@/domain/clock';
import { getColourSegments } from '@/domain/colours';

import { getViewBox } from './geometry';
import { ColourSector, DialText, PositionCircle } from './shapes';
import { SHOE_PRINTS_PATH } from './shoe-print-path';

const ICON_RADIUS = 36;
const DOT_DISTANCE = 28;
const COLOUR_SECTOR = { span: 3, innerRadius: 16, outerRadius: 35, gap: 3 };

function IconCanvas({ size, children }: PropsWithChildren<{ size: number }>): ReactElement {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox={getViewBox(ICON_RADIUS)}>
                {children}
            </Svg>
        </View>
    );
}

function GlyphFace({ markedPositions, text, strokePath }: ChallengeGlyph): ReactElement {
    const { colors } = useUnistyles().theme;

    return (
        <>
            <Circle r={ICON_RADIUS} fill={colors.surfaceRaised} />
            {CLOCK_POSITIONS.map((position) => {
                const isMarked = markedPositions.includes(position);
                return (
                    <PositionCircle
                        key={position}
                        position={position}
                        distance={DOT_DISTANCE}
                        r={isMarked ? 5.5 : 1.8}
                        fill={isMarked ? colors.accentStroke : colors.border}
                    />
                );
            })}
            {text !== undefined && (
                <DialText x={0} y={0} text={text} fontSize={30} color={colors.text} />
            )}
            {strokePath !== undefined && (
                <Path
                    d={strokePath}
                    fill="none"
                    stroke={colors.text}
                    strokeWidth={4}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            )}
        </>
    );
}

type ChallengeIconProps = { challenge: Challenge; size: number };

export function ChallengeIcon({ challenge, size }: ChallengeIconProps): ReactElement {
    return (
        <IconCanvas size={size}>
            {challenge.glyph ? (
                <GlyphFace {...challenge.glyph} />
            ) : (
                getColourSegments(1).map((segment) => (
                    <ColourSector key={segment.id} segment={segment} {...COLOUR_SECTOR} />
                ))
            )}
        </IconCanvas>
    );
}

type AreaIconProps = { positions: number[]; size: number };

export function AreaIcon({ positions, size }: AreaIconProps): ReactElement {
    const { colors } = useUnistyles().theme;

    return (
        <IconCanvas size={size}>
            <GlyphFace markedPositions={positions} />
            <Path d={SHOE_PRINTS_PATH} transform="scale(0.45)" fill={colors.text} />
        </IconCanvas>
    );
}
