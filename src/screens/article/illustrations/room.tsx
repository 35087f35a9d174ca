import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Backdrop, Box, Stroke } from './primitives';
import { PromptBubble } from './prompt-bubble';

const WINDOW_PATH =
    'M-150 -144a36 36 0 0 1 34 -36v36ZM-112 -180a36 36 0 0 1 34 36h-34ZM-150 -140h34v54h-34ZM-112 -140h34v54h-34ZM-155 -82h82v5h-82Z';
const STAND_PATH = 'M146 -104V-62M146 -62L137 -51M146 -62L159 -45';

export function RoomWindow(): ReactElement {
    return <Backdrop d={WINDOW_PATH} />;
}

/** A phone on a stand beyond position 12, speaking the prompt for `target`. */
export function PhoneStand({ target }: { target: number }): ReactElement {
    return (
        <G>
            <Stroke d={STAND_PATH} width={3} />
            <Box x={135} y={-138} width={22} height={38} rx={5} fill="black" />
            <Box x={136} y={-137} width={20} height={36} rx={4} fill="white" />
            <Stroke d="M141 -122V-116M146 -126V-112M151 -123V-115" width={2.5} />
            <PromptBubble x={110} y={-172} target={target} />
        </G>
    );
}
