import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Challenge } from '@/domain/challenges/types';
import type { Session } from '@/domain/session/types';
import { isSpoken } from '@/domain/speech/playback';
import { useSoundNotice } from '@/hooks/use-sound-notice';

/** Gives each prompt to the screen reader, unless the app's own voice speaks it. */
export function usePromptAnnouncement(session: Session, challenge: Challenge): void {
    const { settings } = session;
    const soundNotice = useSoundNotice(settings.volume);
    const arePromptsSpoken = useMemo(() => isSpoken(challenge, settings), [challenge, settings]);

    const isVoiceHeard = arePromptsSpoken && soundNotice.cause === null;
    const isPromptRunning = session.state === 'running' && session.promptProgress !== null;
    const prompt = isPromptRunning && !isVoiceHeard ? session.currentPrompt : null;

    useEffect(() => {
        if (prompt) {
            const message = prompt.variant === 'stay' ? `Stay. ${prompt.text}` : prompt.text;
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [prompt]);
}
