import type { ReactElement } from 'react';

import { FloorDial } from './floor-dial';
import { Person, type Pose } from './person';
import { Shadow, Shape } from './primitives';
import { PhoneStand, RoomWindow } from './room';

const TARGET = 12;
const CHAIR_PATH =
    'M-43 -108Q-40 -112 -36 -108L-29 -43H22Q26 -40 22 -36H19L22 8H17L12 -36H-27L-35 8H-40L-35 -39Z';

const REACHING_POSE: Pose = {
    head: [10, -128],
    shoulder: [1, -100],
    hip: [-12, -56],
    nearArm: { elbow: [30, -92], hand: [62, -89] },
    farArm: { elbow: [9, -76], hand: [27, -68] },
    nearLeg: { knee: [31, -49], ankle: [33, -3], footDegrees: 0 },
    farLeg: { knee: [33, -53], ankle: [41, -10], footDegrees: 0 },
};

export function SeatedScene(): ReactElement {
    return (
        <>
            <RoomWindow />
            <FloorDial numberedPositions={[9, 12, 3]} target={TARGET} />
            <PhoneStand target={TARGET} />
            <Shadow cx={2} cy={7} rx={56} ry={11} />
            <Shape d={CHAIR_PATH} fill="yellow" />
            <Person pose={REACHING_POSE} shirtColor="blue" hairStyle="short" hairColor="grey" />
        </>
    );
}
