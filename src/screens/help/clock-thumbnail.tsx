import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { DialLayer } from '@/components/dial/dial-layer';
import { DISC_RADIUS, MARKER_ORBIT, getPoint } from '@/components/dial/geometry';
import { Hub } from '@/components/dial/hub';
import { NumberTarget } from '@/components/dial/number-face';
import { DialText, PositionCircle } from '@/components/dial/shapes';
import { CLOCK_POSITIONS, QUARTER_POSITIONS } from '@/domain/clock';

/** Unlike `ClockDial`, its disc shows on a card and its numbers are legible at a small `size`. */
export function ClockThumbnail({ size }: { size: number }): ReactElement {
    const { colors } = useUnistyles().theme;

    return (
        <View style={{ width: size, height: size }}>
            <DialLayer>
                <Circle r={DISC_RADIUS} fill={colors.background} />
                {CLOCK_POSITIONS.map((position) => (
                    <PositionCircle
                        key={position}
                        position={position}
                        orbit={MARKER_ORBIT}
                        r={5}
                        fill={colors.border}
                    />
                ))}
                {QUARTER_POSITIONS.map((position) => (
                    <G key={position}>
                        <PositionCircle
                            position={position}
                            orbit={MARKER_ORBIT}
                            r={31}
                            fill={colors.surfaceRaised}
                        />
                        <DialText
                            {...getPoint(position, MARKER_ORBIT)}
                            text={position}
                            fontSize={40}
                            color={colors.text}
                        />
                    </G>
                ))}
                <NumberTarget position={12} isFirst />
            </DialLayer>
            <Hub />
        </View>
    );
}
