import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { QUARTER_POSITIONS } from '@/domain/clock';

import { FloorDial, Marker, getFloorPoint } from './floor-dial';
import { getCirclePath } from './paths';
import { Person, type Pose } from './person';
import { Backdrop, Box, Shadow, Shape, Stroke } from './primitives';
import { PromptBubble } from './prompt-bubble';

const TARGET = 12;
const CLOUDS_PATH =
    'M-92 -158a11 11 0 0 1 2 -22a17 17 0 0 1 32 -2a12 12 0 0 1 4 24ZM84 -160a9 9 0 0 1 2 -18a14 14 0 0 1 26 0a9 9 0 0 1 4 18Z';
const TREE_CROWN_PATH =
    'M-152 -82a18 18 0 0 1 -9 -32a17 17 0 0 1 7 -23a17 17 0 0 1 34 0a17 17 0 0 1 7 23a18 18 0 0 1 -9 32Z';
const TREE_TRUNK_PATH = 'M-137 -52V-122M-137 -92L-148 -103M-137 -104L-127 -114';
const SPEED_LINES_PATH = 'M-62 -132H-34M-76 -118H-44';

const RUNNING_POSE: Pose = {
    head: [35, -160],
    shoulder: [23, -133],
    hip: [7, -90],
    nearArm: { elbow: [-5, -125], hand: [-13, -100] },
    farArm: { elbow: [43, -113], hand: [62, -125] },
    nearLeg: { knee: [45, -70], ankle: [42, -28], footDegrees: 8 },
    farLeg: { knee: [-10, -51], ankle: [-44, -29], footDegrees: 62 },
};

function Cone({ position }: { position: number }): ReactElement {
    const { x, y } = getFloorPoint(position);
    const isTarget = position === TARGET;

    return (
        <G transform={`translate(${x} ${y})`}>
            <Shape d="M-8 0L-2 -20H2L8 0Z" fill="red" />
            <Stroke d="M-3 -9H3" color="white" width={4} />
            <Stroke d="M-12 1H12" width={4} />
            <Marker
                x={isTarget ? 0 : -27}
                y={isTarget ? -45 : -10}
                position={position}
                isTarget={isTarget}
            />
        </G>
    );
}

function Speaker(): ReactElement {
    return (
        <G transform="translate(157 -60)">
            <Box x={-11} y={-18} width={22} height={34} rx={5} fill="black" />
            <Stroke d={getCirclePath([0, 5], 6)} color="white" />
            <Stroke d={getCirclePath([0, -10], 2)} color="white" />
            <Stroke d="M-6 -26Q0 -31 6 -26M-11 -33Q0 -42 11 -33" />
        </G>
    );
}

export function OutdoorsScene(): ReactElement {
    return (
        <>
            <Backdrop d={CLOUDS_PATH} />
            <Shape d={TREE_CROWN_PATH} fill="green" />
            <Stroke d={TREE_TRUNK_PATH} width={3.5} />
            <FloorDial numberedPositions={[]} target={TARGET} />
            {QUARTER_POSITIONS.map((position) => (
                <Cone key={position} position={position} />
            ))}
            <Speaker />
            <PromptBubble x={120} y={-134} target={TARGET} />
            <Shadow cx={10} cy={0} rx={30} ry={6} />
            <G transform="translate(10 4) scale(0.8)">
                <Stroke d={SPEED_LINES_PATH} color="white" width={4} />
                <Person
                    pose={RUNNING_POSE}
                    shirtColor="blue"
                    hairStyle="ponytail"
                    hairColor="black"
                />
            </G>
        </>
    );
}
