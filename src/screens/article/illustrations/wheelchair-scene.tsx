import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { QUARTER_POSITIONS } from '@/domain/clock';

import { FloorDial } from './floor-dial';
import { getCirclePath } from './paths';
import { Person, type Pose } from './person';
import { Shadow, Shape, Stroke } from './primitives';
import { PhoneStand, RoomWindow } from './room';

const TARGET = 1;
const FRAME_PATH = 'M-38 -98H-29L-25 -52H22L32 -10H60M31 -14L27 2';
const SPOKES_PATH = 'M-26 0H26M0 -26V26M-18 -18L18 18M-18 18L18 -18';

const PUSHING_POSE: Pose = {
    head: [11, -138],
    shoulder: [2, -110],
    hip: [-10, -66],
    nearArm: { elbow: [-15, -86], hand: [-3, -60] },
    farArm: { elbow: [-6, -86], hand: [0, -62] },
    nearLeg: { knee: [32, -62], ankle: [41, -23], footDegrees: 0 },
    farLeg: { knee: [35, -65], ankle: [47, -26], footDegrees: 0 },
};

function Wheel(): ReactElement {
    return (
        <G transform="translate(-11 -27)">
            <Shape d={getCirclePath([0, 0], 32)} fill="white" />
            <Stroke d={getCirclePath([0, 0], 33)} width={5} />
            <Stroke d={SPOKES_PATH} width={1.2} />
            <Stroke d={getCirclePath([0, 0], 26)} color="blue" width={3.5} />
            <Shape d={getCirclePath([0, 0], 3)} fill="black" />
        </G>
    );
}

export function WheelchairScene(): ReactElement {
    return (
        <>
            <RoomWindow />
            <FloorDial numberedPositions={[...QUARTER_POSITIONS, TARGET]} target={TARGET} />
            <PhoneStand target={TARGET} />
            <Shadow cx={4} cy={8} rx={52} ry={9} />
            <Stroke d={FRAME_PATH} width={4.5} />
            <Shape d={getCirclePath([27, 2], 5)} fill="white" />
            <Person pose={PUSHING_POSE} shirtColor="yellow" hairStyle="short" hairColor="black">
                <Wheel />
            </Person>
        </>
    );
}
