import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Challenge } from '@/domain/challenges/types';
import { getPromptInProgress } from '@/domain/session/queries';
import type { Session } from '@/domain/session/types';
import { isSpoken } from '@/domain/speech/playback';
import { useSoundNotice } from '@/hooks/use-sound-notice';

/** Gives each prompt to the screen reader, unless the app's own voice speaks it. */
export function usePromptAnnouncement(session: Session, challenge: Challenge): void {
    const { settings } = session;
    const soundNotice = useSoundNotice(settings.volume);
    const arePromptsSpoken = useMemo(() => isSpoken(challenge, settings), [challenge, settings]);

    const isVoiceHeard = arePromptsSpoken && soundNotice.cause === null;
    const prompt =
        session.state === 'running' && !isVoiceHeard ? getPromptInProgress(session) : null;

    useEffect(() => {
        if (prompt) {
            const phrases = [prompt.variant === 'stay' && 'Stay', prompt.text, prompt.caption];
            AccessibilityInfo.announceForAccessibility(phrases.filter(Boolean).join('. '));
        }
    }, [prompt]);
}
