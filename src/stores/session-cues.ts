import type { Challenge, Prompt } from '@/domain/challenges/types';
import {
    getPromptInProgress,
    getRemainingMs,
    getSecondsToDeadline,
    getUpcomingPrompt,
} from '@/domain/session/queries';
import type { Session } from '@/domain/session/types';
import type { ChallengeSettings } from '@/domain/settings';
import {
    createSpeechSequence,
    createToneSequence,
    isSpoken,
    type ClipSequence,
} from '@/domain/speech/playback';
import type { Services } from '@/services/types';

import type { PreferencesStore } from './preferences-store';
import type { SoundStore } from './sound-store';

const BEEP_COUNT = 3;

export type CueDependencies = {
    services: Services;
    soundStore: SoundStore;
    preferencesStore: PreferencesStore;
};

export type SessionCues = {
    /** Plays the sound and vibration for whatever changed since the previous call. */
    playCues(session: Session, nowMs: number): void;
};

export function createSessionCues(
    { services, soundStore, preferencesStore }: CueDependencies,
    challenge: Challenge,
    settings: ChallengeSettings,
): SessionCues {
    const { playSequence, preloadSequence, playSequenceAndStop, stopPlayback } =
        soundStore.getState();
    const { language, intervalSec, volume } = settings;
    const arePromptsSpoken = isSpoken(challenge, settings);
    let previousSession: Session | null = null;
    let lastBeepSec: number | null = null;

    function createSequence(prompt: Prompt): ClipSequence {
        return arePromptsSpoken
            ? createSpeechSequence(prompt, language, intervalSec)
            : createToneSequence(prompt.toneKey ?? 'tone_prompt');
    }

    function playHaptic(): void {
        if (preferencesStore.getState().preferences.isVibrationEnabled) {
            services.haptics.playImpact();
        }
    }

    function playCountdownCues(session: Session): void {
        lastBeepSec = null;
        if (session.countdownType === 'rest') {
            playSequence(createToneSequence('tone_rest'), volume);
        }
        if (session.countdownType !== 'start') {
            playHaptic();
        }
        preloadSequence(createSequence(getUpcomingPrompt(session)), volume);
    }

    function playPromptCues(session: Session): void {
        const prompt = getPromptInProgress(session);
        if (prompt) {
            playSequence(createSequence(prompt), volume);
            preloadSequence(createSequence(session.nextPrompt), volume);
            playHaptic();
        }
        if (previousSession?.state === 'countdown') {
            // iOS can report a media volume of 0 until the audio session has been active.
            services.muteMonitor.refreshStatus();
        }
    }

    function playPhaseCues(session: Session): void {
        if (session.state === 'countdown') {
            playCountdownCues(session);
        } else if (session.state === 'running') {
            playPromptCues(session);
        } else if (session.state === 'paused') {
            stopPlayback();
            playHaptic();
        } else if (getRemainingMs(session) === 0) {
            playSequenceAndStop(createToneSequence('tone_finish'), volume);
        } else {
            stopPlayback();
        }
    }

    function playBeep(remainingSec: number): void {
        if (remainingSec <= BEEP_COUNT && remainingSec !== lastBeepSec) {
            lastBeepSec = remainingSec;
            playSequence(createToneSequence('tone_countdown'), volume);
        }
    }

    return {
        playCues(session, nowMs) {
            // A transition returns the same object until the phase changes.
            if (session !== previousSession) {
                playPhaseCues(session);
                previousSession = session;
            }
            if (session.state === 'countdown') {
                playBeep(getSecondsToDeadline(session, nowMs));
            }
        },
    };
}
