import { clockNumbers } from './clock-numbers';
import { clockSums } from './clock-sums';
import { clockTimes } from './clock-times';
import { months } from './months';
import { oneBack } from './one-back';
import { opposites } from './opposites';
import { simpleColours } from './simple-colours';
import { stepOrStay } from './step-or-stay';
import type { Challenge } from './types';

export const MAIN_CHALLENGES = [simpleColours, clockNumbers, clockTimes, clockSums, opposites];
export const MORE_CHALLENGES = [months, stepOrStay, oneBack];
export const CHALLENGES = [...MAIN_CHALLENGES, ...MORE_CHALLENGES];

const CHALLENGES_BY_ID = new Map(CHALLENGES.map((challenge) => [challenge.id, challenge]));

/** For an unvalidated `challengeId`, such as one from a link. */
export function findChallenge(challengeId: string): Challenge | undefined {
    return CHALLENGES_BY_ID.get(challengeId);
}

export function getChallenge(challengeId: string): Challenge {
    const challenge = findChallenge(challengeId);
    if (!challenge) {
        throw new RangeError(`Unknown challengeId: ${challengeId}`);
    }
    return challenge;
}
