import type { ReactElement } from 'react';

import { QUARTER_POSITIONS } from '@/domain/clock';

import { FloorDial } from './floor-dial';
import { Person, type Pose } from './person';
import { Shadow } from './primitives';
import { PhoneStand, RoomWindow } from './room';

const TARGET = 12;

const STEPPING_POSE: Pose = {
    head: [16, -166],
    shoulder: [12, -137],
    hip: [9, -91],
    nearArm: { elbow: [-5, -114], hand: [-11, -87] },
    farArm: { elbow: [27, -113], hand: [52, -104] },
    nearLeg: { knee: [33, -58], ankle: [42, -18], footDegrees: -12 },
    farLeg: { knee: [2, -48], ankle: [-12, -8], footDegrees: 0 },
};

export function ClockScene(): ReactElement {
    return (
        <>
            <RoomWindow />
            <FloorDial numberedPositions={QUARTER_POSITIONS} target={TARGET} />
            <PhoneStand target={TARGET} />
            <Shadow cx={-4} cy={3} rx={28} ry={9} />
            <Person pose={STEPPING_POSE} shirtColor="pink" hairStyle="bun" hairColor="grey" />
        </>
    );
}
