import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import type { SoundOffCause } from '@/domain/speech/sound-status';

import { Banner } from './banner';

type SoundBannerProps = { cause: SoundOffCause | null; onPlayAnyway(): void; isCompact?: boolean };

const ADVICE: Record<SoundOffCause, string | undefined> = {
    challengeVolume: 'Turn up the volume in Audio options.',
    mediaVolume: 'Turn up your phone’s volume.',
    playbackFailure: 'The last sound could not be played.',
    silentMode: undefined,
};

export function SoundBanner({
    cause,
    onPlayAnyway,
    isCompact,
}: SoundBannerProps): ReactElement | null {
    if (cause === null) {
        return null;
    }
    const playAnywayAction = { label: 'Play sound anyway', onPress: onPlayAnyway };

    return (
        <Banner
            icon={VolumeX}
            isCompact={isCompact}
            message="Sound is off — prompts are shown on screen only"
            advice={ADVICE[cause]}
            action={cause === 'silentMode' ? playAnywayAction : undefined}
        />
    );
}
