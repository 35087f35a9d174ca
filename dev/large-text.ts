import { Dimensions } from 'react-native';

/** Reports a system text size of 200%, a setting that a browser does not have. */
export function simulateLargeText(): void {
    const getDimensions = Dimensions.get.bind(Dimensions);
    Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale: 2 });
}
