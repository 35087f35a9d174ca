import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getCirclePath } from './paths';
import { Person, type Pose } from './person';
import { Backdrop, Box, Shadow, Shape, Stroke } from './primitives';

const SHIELD_PATH =
    'M0 -32Q13 -22 27 -22V0C27 18 14 28 0 34C-14 28 -27 18 -27 0V-22Q-13 -22 0 -32Z';
const LEAVES_PATH =
    'M112 -114C98 -118 94 -130 95 -138C106 -135 112 -126 112 -114ZM113 -114C110 -132 118 -146 128 -150C132 -136 126 -122 113 -114Z';

const DOORS_PATH =
    'M42 -68H200M90 -88V-9M138 -88V-9M60 -77H72M108 -77H120M156 -77H168M82 -58V-46M98 -58V-46M146 -58V-46';
const WALL_CUPBOARDS_PATH = 'M66 -230h46v62h-46ZM116 -230h46v62h-46ZM166 -230h46v62h-46Z';

const SUPPORTED_POSE: Pose = {
    head: [1, -168],
    shoulder: [-2, -139],
    hip: [-3, -93],
    nearArm: { elbow: [14, -112], hand: [44, -101] },
    farArm: { elbow: [-10, -112], hand: [-8, -88] },
    nearLeg: { knee: [-4, -49], ankle: [-12, -6], footDegrees: 0 },
    farLeg: { knee: [7, -52], ankle: [9, -12], footDegrees: 0 },
};

function Worktop(): ReactElement {
    return (
        <G>
            <Backdrop d={WALL_CUPBOARDS_PATH} />
            <Shape d={LEAVES_PATH} fill="green" />
            <Shape d="M102 -113H123L120 -95H105Z" fill="yellow" />
            <Box x={46} y={-10} width={160} height={8} rx={1} fill="black" />
            <Box x={42} y={-88} width={160} height={79} rx={3} fill="white" />
            <Stroke d={DOORS_PATH} />
            <Box x={36} y={-93} width={170} height={6} rx={3} fill="black" />
        </G>
    );
}

export function SafetyScene(): ReactElement {
    return (
        <>
            <G transform="translate(-102 -112)">
                <Backdrop d={getCirclePath([0, 0], 54)} />
                <Shape d={SHIELD_PATH} fill="black" />
                <Stroke d="M-11 1L-3 9L12 -8" color="accent" width={6} />
            </G>
            <Shadow cx={50} cy={32} rx={200} ry={36} />
            <G transform="translate(-8 22)">
                <Worktop />
                <Person pose={SUPPORTED_POSE} shirtColor="pink" hairStyle="bun" hairColor="grey" />
            </G>
        </>
    );
}
