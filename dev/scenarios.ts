const SCENARIOS = [
    'history',
    'large-history',
    'muted',
    'disk-full',
    'mail-unavailable',
    'share-unavailable',
    'large-text',
] as const;

export type Scenario = (typeof SCENARIOS)[number];

const QUERY_KEY = 'scenario';

export function isReload(): boolean {
    const [navigation] = performance.getEntriesByType('navigation');
    return navigation instanceof PerformanceNavigationTiming && navigation.type === 'reload';
}

/** Reads `?scenario=a,b`. Navigation drops the query, so a reload keeps the tab's last value. */
export function readScenarios(): Set<Scenario> {
    const previousValue = isReload() ? sessionStorage.getItem(QUERY_KEY) : null;
    const value = new URLSearchParams(location.search).get(QUERY_KEY) ?? previousValue ?? '';
    sessionStorage.setItem(QUERY_KEY, value);

    const scenarios = new Set<Scenario>();
    for (const name of value.split(/[\s,]+/).filter(Boolean)) {
        const scenario = SCENARIOS.find((candidate) => candidate === name);
        if (scenario) {
            scenarios.add(scenario);
        } else {
            console.warn(`Unknown scenario "${name}". Expected one of: ${SCENARIOS.join(', ')}`);
        }
    }
    return scenarios;
}
