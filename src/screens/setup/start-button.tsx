import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/button';
import type { Challenge } from '@/domain/challenges/types';
import { isSpoken } from '@/domain/speech/playback';
import { useAppStores } from '@/hooks/use-app-stores';
import { useStartSession } from '@/hooks/use-start-session';

type StartButtonProps = { challenge: Challenge; commitFields(): boolean };

/** Commits typed values first, and stays on Setup when that adds a hint or the tones notice. */
export function StartButton({ challenge, commitFields }: StartButtonProps): ReactElement {
    const { getSettings } = useAppStores().settingsStore.getState();
    const startSession = useStartSession(challenge);

    function handlePress(): void {
        const wasSpoken = isSpoken(challenge, getSettings(challenge));
        const areFieldsValid = commitFields();
        const hasLostSpeech = wasSpoken && !isSpoken(challenge, getSettings(challenge));

        Keyboard.dismiss();
        if (areFieldsValid && !hasLostSpeech) {
            startSession();
        }
    }

    return <Button variant="accent" icon={Play} isIconFilled label="Start" onPress={handlePress} />;
}
