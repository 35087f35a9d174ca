import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { GRID_RADIUS, getViewBox } from './geometry';

const styles = StyleSheet.create({
    layer: (sizePercent: number) => ({
        position: 'absolute',
        top: `${(100 - sizePercent) / 2}%`,
        left: `${(100 - sizePercent) / 2}%`,
        width: `${sizePercent}%`,
        height: `${sizePercent}%`,
    }),
});

/**
 * A canvas for the part of the dial's grid within `radius` of the centre. An SVG is redrawn whole
 * when any of it changes, so each moving part has its own layer.
 */
export function DialLayer({
    radius = GRID_RADIUS,
    children,
}: PropsWithChildren<{ radius?: number }>): ReactElement {
    return (
        <View aria-hidden style={styles.layer((radius / GRID_RADIUS) * 100)}>
            <Svg width="100%" height="100%" viewBox={getViewBox(radius)}>
                {children}
            </Svg>
        </View>
    );
}
