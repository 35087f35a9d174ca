import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { DialText } from '@/components/dial/shapes';
import { SHOE_PRINTS_PATH } from '@/components/dial/shoe-print-path';

import { getCapsulePath, getCirclePath } from './paths';
import { Backdrop, Box, Shadow, Shape, Stroke } from './primitives';
import { usePalette, type PaletteColor } from './use-palette';

type PaperProps = { year: number; color: PaletteColor; transform: string };

function Paper({ year, color, transform }: PaperProps): ReactElement {
    const palette = usePalette();

    return (
        <G transform={transform}>
            <Box x={-60} y={-82} width={120} height={164} rx={10} fill="white" />
            <Box x={-46} y={-68} width={70} height={30} rx={15} fill={color} />
            <DialText x={-11} y={-53} text={year} fontSize={19} color={palette.black} />
            <Stroke d="M-44 -20H42M-44 -7H12" width={5} />
            <Stroke d="M-45 14H44M-45 26H36M-45 38H44M-45 50H28M-45 62H4" color="grey" />
        </G>
    );
}

export function EvidenceScene(): ReactElement {
    const palette = usePalette();

    return (
        <>
            <Backdrop d={getCirclePath([0, -72], 116)} />
            <Shadow cy={42} rx={130} ry={14} />
            <Paper year={2017} color="yellow" transform="translate(-66 -66) rotate(-8)" />
            <Paper year={2024} color="pink" transform="translate(48 -80) rotate(6)" />
            <G transform="translate(80 -30)">
                <Shape d={getCapsulePath([32, 32], [60, 60], 4, 7)} fill="black" />
                <Shape d={getCirclePath([0, 0], 46)} fill="blue" />
                <Shape d={getCirclePath([0, 0], 37)} fill="white" />
                <Path d={SHOE_PRINTS_PATH} fill={palette.black} />
            </G>
        </>
    );
}
