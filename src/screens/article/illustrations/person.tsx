import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { getCapsulePath, getDirectionDegrees, type Coordinates } from './paths';
import { Shape, Stroke } from './primitives';
import { usePalette, type PaletteColor } from './use-palette';

type ArmPose = { elbow: Coordinates; hand: Coordinates };
type LegPose = { knee: Coordinates; ankle: Coordinates; footDegrees: number };

/** The joints of a person in profile, facing right. Angles are clockwise. */
export type Pose = {
    head: Coordinates;
    shoulder: Coordinates;
    hip: Coordinates;
    nearArm: ArmPose;
    farArm: ArmPose;
    nearLeg: LegPose;
    farLeg: LegPose;
};

const SHOE_PATH = 'M-6 -1H4C7 3 11 4 15 5Q19 6 19 10H-7Z';
/** Drawn from the wrist, pointing right, with the thumb up. */
const HAND_PATH = 'M-3 -2.8L2 -7Q4.5 -7.5 4 -5L3 -3H9Q12 -1 10 2Q4 5.5 -3 2.8Z';
const FACE_PATH =
    'M-12 -2C-12 -11 -6 -15 1 -15C8 -15 12 -10 12 -4L15 2.5L12 4C12 11 9 14 3 14C-6 14 -12 8 -12 -2Z';
const EYE_PATH = 'M7 -3V-2';
const SMILE_PATH = 'M4.5 6Q6.5 8.5 10 8';
const SHORT_HAIR_PATH =
    'M-11 6C-17 -1 -15 -16 0 -17C7 -17.5 12 -15 13 -11C8 -9 3 -10 -1 -11C-1 -7 -2 -5 -4 -4C-9 -5 -10 1 -8 4Z';

const HAIR_PATHS = {
    short: SHORT_HAIR_PATH,
    bun: `${SHORT_HAIR_PATH}M-21 -14a6 6 0 0 1 12 0a6 6 0 0 1 -12 0Z`,
    ponytail: `${SHORT_HAIR_PATH}M-12 -9C-19 -10 -20 2 -37 -4C-27 -8 -25 -21 -11 -13Z`,
};

type ArmProps = ArmPose & { shoulder: Coordinates; shirtColor: PaletteColor };

function Arm({ shoulder, elbow, hand, shirtColor }: ArmProps): ReactElement {
    const forearmPath = getCapsulePath(elbow, hand, 4.5, 2.8);
    const palette = usePalette();

    return (
        <G>
            <Shape d={forearmPath} fill="white" />
            <G
                transform={`translate(${hand.join(' ')}) rotate(${getDirectionDegrees(elbow, hand)})`}
            >
                <Shape d={HAND_PATH} fill="white" />
            </G>
            {/* Covers the outline of the hand at the wrist. */}
            <Path d={forearmPath} fill={palette.white} />
            <Shape d={getCapsulePath(shoulder, elbow, 7, 5.5)} fill={shirtColor} />
        </G>
    );
}

function Leg({ hip, knee, ankle, footDegrees }: LegPose & { hip: Coordinates }): ReactElement {
    return (
        <G>
            <Shape
                d={getCapsulePath(hip, knee, 11, 7) + getCapsulePath(knee, ankle, 7, 3.5)}
                fill="black"
            />
            <G transform={`translate(${ankle.join(' ')}) rotate(${footDegrees})`}>
                <Shape d={SHOE_PATH} fill="white" />
            </G>
        </G>
    );
}

/** Drawn upright from the hip, for a shoulder that is 46 above it. */
const SHIRT_PATH =
    'M-14 -1C-11 -16 -14 -30 -13 -42C-12 -52 -6 -56 0 -56C8 -56 13 -48 15 -37C16 -26 13 -14 15 -1Q0 3 -14 -1Z';

function Shirt({
    hip,
    shoulder,
    color,
}: Pick<Pose, 'hip' | 'shoulder'> & { color: PaletteColor }): ReactElement {
    const leanDegrees = getDirectionDegrees(hip, shoulder) + 90;

    return (
        <G transform={`translate(${hip.join(' ')}) rotate(${leanDegrees})`}>
            <Shape d={SHIRT_PATH} fill={color} />
        </G>
    );
}

type PersonProps = {
    pose: Pose;
    shirtColor: PaletteColor;
    hairStyle: keyof typeof HAIR_PATHS;
    hairColor: PaletteColor;
    /** Drawn between the body and the near arm. */
    children?: ReactNode;
};

export function Person({
    pose,
    shirtColor,
    hairStyle,
    hairColor,
    children,
}: PersonProps): ReactElement {
    const { head, shoulder, hip } = pose;

    return (
        <G>
            <Arm {...pose.farArm} shoulder={shoulder} shirtColor={shirtColor} />
            <Leg {...pose.farLeg} hip={hip} />
            <Leg {...pose.nearLeg} hip={hip} />
            <Shape d={getCapsulePath(shoulder, head, 4.5, 4.5)} fill="white" />
            <Shirt hip={hip} shoulder={shoulder} color={shirtColor} />
            <G transform={`translate(${head.join(' ')})`}>
                <Shape d={FACE_PATH} fill="white" />
                <Shape d={HAIR_PATHS[hairStyle]} fill={hairColor} />
                <Stroke d={EYE_PATH} width={2.6} />
                <Stroke d={SMILE_PATH} width={1.5} />
            </G>
            {children}
            <Arm {...pose.nearArm} shoulder={shoulder} shirtColor={shirtColor} />
        </G>
    );
}
