import {
    createCountdownSession,
    createNumberedPrompt,
    createRunningSession,
    runUntil,
} from '@test/session-builders';

import {
    advanceSession,
    cancelCountdown,
    pauseSession,
    resumeSession,
    stopSession,
} from './transitions';

/** Pauses at `pauseMs` and resumes at once, so the next phase starts 3 s later. */
function pauseAndResume(session, pauseMs) {
    const pausedSession = pauseSession(runUntil(session, pauseMs), pauseMs);
    return runUntil(resumeSession(pausedSession, pauseMs), pauseMs + 3000);
}

describe('advanceSession', () => {
    it('sets the next deadline from the previous deadline when the timer is late', () => {
        const session = createRunningSession({ intervalSec: 4 });

        expect(advanceSession(session, 4040, createNumberedPrompt).deadlineMs).toBe(8000);
    });

    it('changes nothing when the timer is early', () => {
        const session = createRunningSession({ intervalSec: 4 });

        expect(advanceSession(session, 3999, createNumberedPrompt)).toBe(session);
    });

    it('gives 8 prompts and 60 s for one minute at 7.0 s', () => {
        const session = runUntil(createRunningSession({ intervalSec: 7 }), 60_000);

        expect(session).toMatchObject({ state: 'finished', promptCount: 8, activeMs: 60_000 });
    });

    it('keeps the last prompt through the final remainder', () => {
        const session = runUntil(createRunningSession({ intervalSec: 7 }), 59_000);

        expect(session).toMatchObject({ state: 'running', currentPrompt: { text: '8' } });
    });

    it('pauses at the missed deadline when the timer is a whole interval late', () => {
        const session = createRunningSession({ intervalSec: 4 });

        const lateSession = advanceSession(session, 8000, createNumberedPrompt);

        expect(lateSession).toMatchObject({ state: 'paused', promptCount: 1, activeMs: 4000 });
    });

    it('finishes when the missed deadline was that of the last prompt', () => {
        const session = runUntil(createRunningSession({ intervalSec: 7 }), 50_000);

        const lateSession = advanceSession(session, 90_000, createNumberedPrompt);

        expect(lateSession).toMatchObject({ state: 'finished', promptCount: 8, activeMs: 60_000 });
    });
});

describe('pause and resume', () => {
    it('repeats the interrupted prompt with a full interval', () => {
        const session = pauseAndResume(createRunningSession({ intervalSec: 4 }), 1000);

        expect(session).toMatchObject({
            currentPrompt: { text: '1' },
            phaseStartMs: 4000,
            deadlineMs: 8000,
        });
    });

    it('counts a repeated prompt once', () => {
        const session = pauseAndResume(createRunningSession({ intervalSec: 4 }), 3000);

        expect(runUntil(session, 10_000).promptCount).toBe(1);
    });

    it('runs out the remaining time of a prompt whose full interval no longer fits', () => {
        const session = pauseAndResume(createRunningSession({ intervalSec: 7 }), 55_000);

        expect(session).toMatchObject({ phaseStartMs: 58_000, deadlineMs: 59_000 });
    });

    it('starts the next prompt after a missed deadline', () => {
        const session = createRunningSession({ intervalSec: 4 });
        const lateSession = advanceSession(session, 9000, createNumberedPrompt);

        const resumedSession = runUntil(resumeSession(lateSession, 9000), 12_000);

        expect(resumedSession.currentPrompt.text).toBe('2');
    });

    it('pauses at the deadline when the pause arrives before a late timer', () => {
        const session = createRunningSession({ intervalSec: 4 });

        expect(pauseSession(session, 30_000)).toMatchObject({ activeMs: 4000, promptCount: 1 });
    });
});

describe('stopSession', () => {
    it.each([
        [1999, 0],
        [2000, 1],
    ])('at %i ms of a 4 s interval counts %i prompt', (nowMs, expectedCount) => {
        const session = createRunningSession({ intervalSec: 4 });

        expect(stopSession(session, nowMs).promptCount).toBe(expectedCount);
    });

    it('does not add two showings that are each under half of the interval', () => {
        const session = pauseAndResume(createRunningSession({ intervalSec: 4 }), 1500);

        expect(stopSession(session, 6000).promptCount).toBe(0);
    });

    it('uses an earlier showing that lasted half of the interval', () => {
        const session = pauseAndResume(createRunningSession({ intervalSec: 4 }), 2500);

        expect(stopSession(session, 5600).promptCount).toBe(1);
    });

    it('adds nothing during the first countdown', () => {
        expect(stopSession(createCountdownSession(), -1)).toMatchObject({
            activeMs: 0,
            promptCount: 0,
        });
    });

    it('adds no prompt during the final remainder', () => {
        const session = runUntil(createRunningSession({ intervalSec: 7 }), 59_900);

        expect(stopSession(session, 59_900).promptCount).toBe(8);
    });
});

describe('cancelCountdown', () => {
    it('discards the session in the first countdown', () => {
        expect(cancelCountdown(createCountdownSession()).state).toBe('discarded');
    });

    it('pauses the session in a later countdown', () => {
        const session = resumeSession(pauseSession(createRunningSession(), 1000), 2000);

        expect(cancelCountdown(session).state).toBe('paused');
    });
});

describe('rests', () => {
    it.each([
        ['20/20', 21_000, 41_000],
        ['60/30', 63_000, 93_000],
        ['120/60', 126_000, 186_000],
    ])(
        'with schedule %s at 7.0 s rests from %i to %i ms',
        (restSchedule, phaseStartMs, deadlineMs) => {
            const session = createRunningSession({ intervalSec: 7, durationMin: 5, restSchedule });

            expect(runUntil(session, phaseStartMs)).toMatchObject({
                state: 'countdown',
                phaseStartMs,
                deadlineMs,
            });
        },
    );

    it('takes no rest when no further prompt fits', () => {
        const session = createRunningSession({
            intervalSec: 6.5,
            durationMin: 7,
            restSchedule: '20/20',
        });

        // The sixteenth round ends after 416 active seconds and 15 rests, with 4 s left.
        expect(runUntil(session, 716_000)).toMatchObject({ state: 'running', activeMs: 416_000 });
    });

    it('ends a paused rest on resume', () => {
        const session = createRunningSession({ intervalSec: 4, restSchedule: '20/20' });

        expect(pauseAndResume(session, 22_000)).toMatchObject({
            state: 'running',
            activeMs: 20_000,
            currentPrompt: { text: '6' },
        });
    });
});
