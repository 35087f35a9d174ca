import { useWindowDimensions } from 'react-native';

type ResponsiveLayout = {
    /** A small phone, or slightly enlarged text: secondary decoration is dropped. */
    isNarrow: boolean;
    /** Greatly enlarged text: rows become columns. */
    isStacked: boolean;
    /** A short phone: content that must fit on one screen is more compact. */
    isShort: boolean;
    /** Joins short details. Enlarged text gets a line for each, so that none wraps in the middle. */
    listSeparator: string;
};

export function useResponsiveLayout(): ResponsiveLayout {
    const { width, height, fontScale } = useWindowDimensions();
    const widthInTextUnits = width / fontScale;
    const isStacked = widthInTextUnits < 300;

    return {
        isNarrow: widthInTextUnits < 360,
        isStacked,
        isShort: height < 680,
        listSeparator: isStacked ? '\n' : ' · ',
    };
}
