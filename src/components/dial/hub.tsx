import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { DialLayer } from './dial-layer';
import { HUB_RADIUS } from './geometry';
import { SHOE_PRINTS_PATH } from './shoe-print-path';
import { TimedArc, type TimeSpan } from './timed-arc';

const RING_WIDTH = 6;

export function Hub({ interval }: { interval?: TimeSpan }): ReactElement {
    const { colors } = useUnistyles().theme;

    return (
        <DialLayer radius={HUB_RADIUS + RING_WIDTH}>
            <Circle
                r={HUB_RADIUS}
                fill={colors.background}
                stroke={colors.surfaceRaised}
                strokeWidth={RING_WIDTH}
            />
            <Path d={SHOE_PRINTS_PATH} fill={colors.text} />
            {interval && (
                <TimedArc
                    {...interval}
                    direction="fill"
                    radius={HUB_RADIUS}
                    strokeWidth={RING_WIDTH}
                    color={colors.text}
                />
            )}
        </DialLayer>
    );
}
