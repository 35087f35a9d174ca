import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Point } from '@/components/dial/geometry';
import { DialText } from '@/components/dial/shapes';
import { getNumberWord } from '@/domain/challenges/phrases';

import { Shape } from './primitives';
import { usePalette } from './use-palette';

const BUBBLE_PATH = 'M-32 -16H32a16 16 0 0 1 0 32H30L29 26L17 16H-32a16 16 0 0 1 0 -32Z';

/** The spoken prompt for `target`, centred on a point. Its tail ends 29 right and 26 down. */
export function PromptBubble({ x, y, target }: Point & { target: number }): ReactElement {
    const palette = usePalette();

    return (
        <G transform={`translate(${x} ${y})`}>
            <Shape d={BUBBLE_PATH} fill="black" />
            <DialText
                x={0}
                y={-1}
                text={`“${getNumberWord(target)}”`}
                fontSize={18}
                color={palette.white}
            />
        </G>
    );
}
