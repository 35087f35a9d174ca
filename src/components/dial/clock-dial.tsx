import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinInOrder } from '@/domain/challenges/phrases';
import type { DialFace } from '@/domain/challenges/scope';
import { getSegmentsAt } from '@/domain/colours';

import { ColourFace } from './colour-face';
import { DialLayer } from './dial-layer';
import { Hub } from './hub';
import { NumberFace } from './number-face';
import { TargetLayer } from './target-layer';
import type { TimeSpan } from './timed-arc';

type ClockDialProps = {
    face: DialFace;
    /** The targets to reveal, in stepping order. */
    targets?: number[];
    /** The ring round the hub fills over this span. */
    interval?: TimeSpan;
    /** Without a `size`, the dial fills the free space of its parent. */
    size?: number;
    testID?: string;
};

const styles = StyleSheet.create({
    flexible: { flex: 1 },
    fixed: (size: number) => ({ width: size, height: size, alignSelf: 'center' }),
});

function describeDial({ colourSegments }: DialFace, targets: number[]): string {
    const targetNames = colourSegments
        ? getSegmentsAt(colourSegments, targets).map((segment) => segment.name)
        : targets;

    return targets.length === 0 ? 'Clock face' : `Clock face. Target: ${joinInOrder(targetNames)}`;
}

export function ClockDial({
    face,
    targets = [],
    interval,
    size,
    testID,
}: ClockDialProps): ReactElement {
    return (
        <View
            testID={testID}
            accessible
            role="img"
            aria-label={describeDial(face, targets)}
            style={size === undefined ? styles.flexible : styles.fixed(size)}
        >
            <DialLayer>
                {face.colourSegments ? (
                    <ColourFace segments={face.colourSegments} positions={face.positions} />
                ) : (
                    <NumberFace positions={face.positions} />
                )}
            </DialLayer>
            <TargetLayer face={face} targets={targets} />
            <Hub interval={interval} />
        </View>
    );
}
