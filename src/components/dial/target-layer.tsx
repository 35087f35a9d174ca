import { useLayoutEffect, type ReactElement } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { DialFace } from '@/domain/challenges/scope';
import { getSegmentsAt } from '@/domain/colours';

import { NamedSegment } from './colour-face';
import { DialLayer } from './dial-layer';
import { NumberTarget } from './number-face';

type TargetLayerProps = { face: DialFace; targets: number[] };

const ORDER_LABELS = ['1st', '2nd'];
const INITIAL_SCALE = 0.9;
/** A spring settles in 1.5 times its `duration`. Reanimated skips it under Reduce Motion. */
const SPRING_CONFIG = { duration: 100, dampingRatio: 0.7 };

const styles = StyleSheet.create({
    layer: { position: 'absolute', width: '100%', height: '100%' },
});

export function TargetLayer({ face, targets }: TargetLayerProps): ReactElement {
    const { colourSegments, targetLabels = ORDER_LABELS } = face;
    const labels = targets.length > 1 ? targetLabels : [];
    const targetKey = targets.join();

    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    useLayoutEffect(() => {
        scale.set(
            withSequence(withTiming(INITIAL_SCALE, { duration: 0 }), withSpring(1, SPRING_CONFIG)),
        );
    }, [scale, targetKey]);

    return (
        <Animated.View style={[styles.layer, scaleStyle]}>
            <DialLayer>
                {colourSegments
                    ? getSegmentsAt(colourSegments, targets).map((segment, index) => (
                          <NamedSegment
                              key={index}
                              segment={segment}
                              segmentCount={colourSegments.length}
                              isTarget
                              label={labels.at(index)}
                          />
                      ))
                    : targets.map((position, index) => (
                          <NumberTarget
                              key={index}
                              position={position}
                              isFirst={index === 0}
                              label={labels.at(index)}
                          />
                      ))}
            </DialLayer>
        </Animated.View>
    );
}
