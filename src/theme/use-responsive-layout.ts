import { useWindowDimensions } from 'react-native';

type ResponsiveLayout = {
    /** A small phone, or slightly enlarged text: secondary decoration is dropped. */
    isNarrow: boolean;
    /** Greatly enlarged text: rows become columns. */
    isStacked: boolean;
    /** A short phone: content that must fit on one screen is more compact. */
    isShort: boolean;
};

export function useResponsiveLayout(): ResponsiveLayout {
    const { width, height, fontScale } = useWindowDimensions();
    const widthInTextUnits = width / fontScale;

    return {
        isNarrow: widthInTextUnits < 360,
        isStacked: widthInTextUnits < 300,
        isShort: height < 680,
    };
}
