import noop from 'lodash/noop';
import { createContext, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

type ScrollIntoView = (view: View) => void;

type ScrollController = {
    viewportRef: RefObject<View | null>;
    scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
    contentRef: RefObject<View | null>;
    scrollIntoView: ScrollIntoView;
};

const BOTTOM_MARGIN = 20;

/** Asks the enclosing `ScrollScreen` to show a view. */
export const ScrollIntoViewContext = createContext<ScrollIntoView>(noop);

function measureEdges(view: View): Promise<{ top: number; bottom: number }> {
    return new Promise((resolve) => {
        view.measureInWindow((_x, y, _width, height) => resolve({ top: y, bottom: y + height }));
    });
}

export function useScrollController(): ScrollController {
    const viewportRef = useRef<View>(null);
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const contentRef = useRef<View>(null);

    /** Moves a hidden `view` to the bottom of the viewport, so that what precedes it shows too. */
    async function scrollIntoView(view: View): Promise<void> {
        if (!viewportRef.current || !contentRef.current) {
            return;
        }
        const [target, viewport, content] = await Promise.all(
            [view, viewportRef.current, contentRef.current].map(measureEdges),
        );
        if (target.top < viewport.top || target.bottom > viewport.bottom) {
            const scrollOffset = viewport.top - content.top;
            const y = scrollOffset + target.bottom - viewport.bottom + BOTTOM_MARGIN;
            scrollViewRef.current?.scrollTo({ y });
        }
    }

    return { viewportRef, scrollViewRef, contentRef, scrollIntoView };
}
