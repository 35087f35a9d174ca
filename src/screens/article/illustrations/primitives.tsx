import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette, type PaletteColor } from './use-palette';

const OUTLINE_WIDTH = 2;

type StrokeProps = { d: string; color?: PaletteColor; width?: number };

export function Stroke({ d, color = 'black', width = OUTLINE_WIDTH }: StrokeProps): ReactElement {
    const palette = usePalette();

    return (
        <Path
            d={d}
            fill="none"
            stroke={palette[color]}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
}

/** The fill covers the inner half of the stroke, so overlapping subpaths share one outline. */
export function Shape({ d, fill }: { d: string; fill: PaletteColor }): ReactElement {
    const palette = usePalette();

    return (
        <G>
            <Stroke d={d} width={OUTLINE_WIDTH * 2} />
            <Path d={d} fill={palette[fill]} />
        </G>
    );
}

type BoxProps = {
    x: number;
    y: number;
    width: number;
    height: number;
    rx: number;
    fill: PaletteColor;
};

export function Box({ fill, ...rectProps }: BoxProps): ReactElement {
    const palette = usePalette();

    return (
        <Rect
            fill={palette[fill]}
            stroke={palette.black}
            strokeWidth={OUTLINE_WIDTH}
            {...rectProps}
        />
    );
}

/** A translucent shape with no outline, for the background of a scene. */
export function Backdrop({ d }: { d: string }): ReactElement {
    return <Path d={d} fill={usePalette().white} fillOpacity={0.42} />;
}

export function Shadow(ellipseProps: {
    cx?: number;
    cy?: number;
    rx: number;
    ry: number;
}): ReactElement {
    return <Ellipse fill={usePalette().green} fillOpacity={0.24} {...ellipseProps} />;
}
