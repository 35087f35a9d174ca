// Chromium drops a list's `change` event if its `matches` is read first, and Unistyles reads it at
// every render. Reading it from a second list keeps the event, so no change of theme is missed.
const createMediaQueryList = window.matchMedia.bind(window);

window.matchMedia = (query) => {
    const readList = createMediaQueryList(query);
    return Object.defineProperty(createMediaQueryList(query), 'matches', {
        get: () => readList.matches,
    });
};
