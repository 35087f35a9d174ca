import { useEffect, type ReactElement } from 'react';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

/** A span on the monotonic clock. */
export type TimeSpan = { startMs: number; endMs: number };

type TimedArcProps = TimeSpan & {
    radius: number;
    strokeWidth: number;
    color: string;
    direction: 'fill' | 'empty';
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that fills or empties from position 12 between `startMs` and `endMs`. */
export function TimedArc({
    startMs,
    endMs,
    radius,
    strokeWidth,
    color,
    direction,
}: TimedArcProps): ReactElement {
    const circumference = 2 * Math.PI * radius;
    const elapsedFraction = useSharedValue(0);

    useEffect(() => {
        const remainingMs = Math.max(0, endMs - performance.now());
        elapsedFraction.set(1 - remainingMs / (endMs - startMs));
        // The ring shows the time that is left, so it also runs under Reduce Motion.
        elapsedFraction.set(
            withTiming(1, {
                duration: remainingMs,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.Never,
            }),
        );
    }, [elapsedFraction, startMs, endMs]);

    const animatedProps = useAnimatedProps(() => {
        const fraction = elapsedFraction.get();
        return {
            strokeDashoffset: circumference * (direction === 'fill' ? 1 - fraction : fraction),
        };
    });

    return (
        <G transform="rotate(-90)">
            <AnimatedCircle
                r={radius}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeDasharray={[circumference, circumference]}
                animatedProps={animatedProps}
            />
        </G>
    );
}
