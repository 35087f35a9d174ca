import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getCirclePath } from './paths';
import { Backdrop, Box, Shadow, Shape, Stroke } from './primitives';

const CHART_BARS_PATH = 'M-28 -96V-106M-14 -96V-118M0 -96V-112M14 -96V-130M28 -96V-124';
const ENTRY_ROW_OFFSETS = [-58, -28, 2];
const SHACKLE_PATH = 'M-19 -26V-44a19 19 0 0 1 38 0V-26';

function Phone(): ReactElement {
    return (
        <G>
            <Box x={-58} y={-178} width={116} height={216} rx={22} fill="black" />
            <Box x={-54} y={-174} width={108} height={208} rx={18} fill="white" />
            <Stroke d="M-10 -163H10" width={7} />
            <Box x={-43} y={-146} width={86} height={64} rx={12} fill="accent" />
            <Stroke d={CHART_BARS_PATH} width={7} />
            {ENTRY_ROW_OFFSETS.map((offset) => (
                <G key={offset} transform={`translate(0 ${offset})`}>
                    <Shape d={getCirclePath([-33, 0], 8)} fill="accent" />
                    <Stroke d="M-15 -4H32" width={4} />
                    <Stroke d="M-16 5H14" color="grey" />
                </G>
            ))}
        </G>
    );
}

function Padlock(): ReactElement {
    return (
        <G transform="translate(78 12)">
            <Stroke d={SHACKLE_PATH} width={12} />
            <Stroke d={SHACKLE_PATH} color="white" width={8} />
            <Box x={-35} y={-28} width={70} height={58} rx={13} fill="yellow" />
            <Shape d={getCirclePath([0, -4], 5)} fill="black" />
            <Stroke d="M0 0V12" width={6} />
        </G>
    );
}

function Envelope(): ReactElement {
    return (
        <G transform="translate(-112 -104) rotate(-12)">
            <Box x={-32} y={-22} width={64} height={44} rx={7} fill="pink" />
            <Stroke d="M-29 -19L0 4L29 -19" />
        </G>
    );
}

export function DataScene(): ReactElement {
    return (
        <>
            <Backdrop d={getCirclePath([0, -72], 116)} />
            <Shadow cx={14} cy={42} rx={124} ry={14} />
            <Envelope />
            <Phone />
            <Padlock />
        </>
    );
}
