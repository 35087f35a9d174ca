import { array, assert, constantFrom, integer, pre, property, record } from 'fast-check';

import { createCountdownSession, createNumberedPrompt } from '@test/session-builders';

import { COUNTDOWN_SECONDS, REST_SCHEDULES } from '../settings';
import { advanceSession, pauseSession, resumeSession, stopSession } from './transitions';

const TICK_MS = 250;
const ACTIONS = { pause: pauseSession, resume: resumeSession };

const scenarioArbitrary = record({
    settings: record({
        intervalSec: integer({ min: 2, max: 20 }).map((halfSeconds) => halfSeconds / 2),
        durationMin: integer({ min: 1, max: 3 }),
        countdownSec: constantFrom(...COUNTDOWN_SECONDS),
        restSchedule: constantFrom(...REST_SCHEDULES),
    }),
    steps: array(
        record({
            action: constantFrom('pause', 'resume', 'resume'),
            tickCount: integer({ min: 0, max: 120 }),
        }),
        { maxLength: 40, size: 'max' },
    ),
});

/** Runs `steps` and then stops, while recording what an observer of the screen would see. */
function runScenario({ settings, steps }) {
    let session = createCountdownSession(settings);
    let nowMs = session.phaseStartMs;
    let runningMs = 0;
    let showingMs = 0;
    const showingsByPrompt = new Map<string, { totalMs: number; longestMs: number }>();

    function observeTick() {
        const { text } = session.currentPrompt;
        const { totalMs, longestMs } = showingsByPrompt.get(text) ?? { totalMs: 0, longestMs: 0 };
        runningMs += TICK_MS;
        showingMs = (totalMs === 0 ? 0 : showingMs) + TICK_MS;
        showingsByPrompt.set(text, {
            totalMs: totalMs + TICK_MS,
            longestMs: Math.max(longestMs, showingMs),
        });
    }

    for (const { action, tickCount } of steps) {
        session = ACTIONS[action](session, nowMs);
        for (let tickIndex = 0; tickIndex < tickCount; tickIndex += 1) {
            if (session.state === 'running') {
                observeTick();
            } else {
                showingMs = 0;
            }
            nowMs += TICK_MS;
            session = advanceSession(session, nowMs, createNumberedPrompt);
        }
    }
    return {
        result: stopSession(session, nowMs),
        runningMs,
        showings: [...showingsByPrompt.values()],
    };
}

function assertForAnyScenario(checkOutcome: (outcome: ReturnType<typeof runScenario>) => void) {
    assert(
        property(scenarioArbitrary, (scenario) => checkOutcome(runScenario(scenario))),
        { seed: 1, numRuns: 200 },
    );
}

it('counts as active exactly the time spent running, never a pause, countdown or rest', () => {
    assertForAnyScenario(({ result, runningMs }) => {
        expect(result.activeMs).toBe(runningMs);
    });
});

it('never exceeds the session length', () => {
    assertForAnyScenario(({ result }) => {
        expect(result.activeMs).toBeLessThanOrEqual(result.settings.durationMin * 60_000);
    });
});

it('counts once each prompt that was followed by another, and at most one more', () => {
    assertForAnyScenario(({ result, showings }) => {
        expect([0, 1]).toContain(showings.length - result.promptCount);
    });
});

it('counts the last prompt when one showing lasted half of the interval', () => {
    assertForAnyScenario(({ result, showings }) => {
        pre(showings.at(-1)?.longestMs >= result.settings.intervalSec * 500);

        expect(result.promptCount).toBe(showings.length);
    });
});

it('does not count a last prompt that neither ran out nor lasted half of the interval', () => {
    assertForAnyScenario(({ result, showings }) => {
        const intervalMs = result.settings.intervalSec * 1000;
        pre(showings.at(-1)?.longestMs < intervalMs / 2 && showings.at(-1).totalMs < intervalMs);

        expect(result.promptCount).toBe(showings.length - 1);
    });
});

it('counts one step for each target of a counted prompt', () => {
    assertForAnyScenario(({ result }) => {
        expect(result.stepCount).toBe(result.promptCount * 2);
    });
});

it.each([pauseSession, resumeSession, stopSession])(
    '%p leaves a stopped session unchanged',
    (transition) => {
        assertForAnyScenario(({ result }) => {
            expect(transition(result, 10_000_000)).toBe(result);
        });
    },
);
