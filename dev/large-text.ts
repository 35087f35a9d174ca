import { Dimensions, type TextProps } from 'react-native';

/** The fields of a React fiber that lead from a DOM element to its component's props. */
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

const FONT_SCALE = 2;
const TEXT_SELECTOR = 'div[dir], h1[dir], input, textarea';

/** react-native-web drops the font-scaling props, so they are read from the element's fiber. */
function getFontScale(element: Element): number {
    const [, elementFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];

    for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
            return 1;
        }
        if (maxFontSizeMultiplier) {
            return Math.min(maxFontSizeMultiplier, FONT_SCALE);
        }
    }
    return FONT_SCALE;
}

function scaleText(element: HTMLElement): void {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getFontScale(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    element.dataset.scaled = 'true';
}

/** Imitates the system text size of 200%, which a browser does not have. */
export function simulateLargeText(): void {
    const getDimensions = Dimensions.get.bind(Dimensions);
    Dimensions.get = (dimension) =>
        Object.assign(getDimensions(dimension), { fontScale: FONT_SCALE });

    new MutationObserver(() => {
        document
            .querySelectorAll<HTMLElement>(`:is(${TEXT_SELECTOR}):not([data-scaled])`)
            .forEach(scaleText);
    }).observe(document.body, { childList: true, subtree: true });
}
