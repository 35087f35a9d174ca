import { AREA_POSITIONS, CLOCK_POSITIONS, QUARTER_POSITIONS } from '../clock';
import { getColourSegments, type ColourSegment } from '../colours';
import type { ChallengeSettings, ClockArea, Level } from '../settings';
import type { Challenge, PromptScope } from './types';

/** Everything that the dial draws, apart from its targets. */
export type DialFace = {
    /** The positions in use. The others are drawn as dots. */
    positions: number[];
    /** Drawn instead of numbers. */
    colourSegments?: ColourSegment[];
    /** Replaces `1st` and `2nd`. */
    targetLabels?: string[];
};

function getLevelPositions(challenge: Challenge, level: Level): number[] {
    if (challenge.dialType === 'colours') {
        return getColourSegments(level).map((segment) => segment.position);
    }
    return level === 1 ? QUARTER_POSITIONS : CLOCK_POSITIONS;
}

export function getPromptScope(
    challenge: Challenge,
    level: Level,
    clockArea: ClockArea,
): PromptScope {
    const allowedPositions = getLevelPositions(challenge, level).filter((position) =>
        AREA_POSITIONS[clockArea].includes(position),
    );
    return { level, allowedPositions };
}

export function getDialFace(
    challenge: Challenge,
    { level, clockArea, mode }: ChallengeSettings,
): DialFace {
    return {
        positions: getPromptScope(challenge, level, clockArea).allowedPositions,
        colourSegments: challenge.dialType === 'colours' ? getColourSegments(level) : undefined,
        targetLabels: challenge.targetLabels?.[mode],
    };
}
