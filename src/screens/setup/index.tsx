import { router, useLocalSearchParams } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/button';
import { DetailScreen } from '@/components/layout/detail-screen';
import { findChallenge } from '@/domain/challenges/catalog';
import type { Challenge } from '@/domain/challenges/types';
import { useChallengeSettings } from '@/hooks/use-challenge-settings';

import { NotFoundScreen } from '../not-found';
import { MoreSettings } from './more-settings';
import { DurationCard, IntervalCard } from './number-cards';
import { LevelCard, ModeCard } from './segmented-cards';
import { SetupNotices } from './setup-notices';
import { StartButton } from './start-button';
import { useSetupFields } from './use-setup-fields';
import { WorkedExample } from './worked-example';

function ChallengeSetup({ challenge }: { challenge: Challenge }): ReactElement {
    const binding = useChallengeSettings(challenge);
    const { settings } = binding;
    const { intervalField, durationField, commitFields } = useSetupFields(binding);

    function openOptions(): void {
        Keyboard.dismiss();
        router.navigate(`/challenge/${challenge.id}/options`);
    }

    const optionsButton = (
        <Button
            variant="secondary"
            size="small"
            icon={Volume2}
            label="Options"
            onPress={openOptions}
        />
    );

    return (
        <DetailScreen
            title={challenge.name}
            subtitle={challenge.instructions[settings.mode]}
            onBack={router.back}
            headerAction={challenge.hasAudioOptions && optionsButton}
            notices={
                <SetupNotices challenge={challenge} onChangeInterval={intervalField.setValue} />
            }
            actions={<StartButton challenge={challenge} commitFields={commitFields} />}
        >
            <WorkedExample challenge={challenge} settings={settings} />
            <IntervalCard settings={settings} field={intervalField} />
            <LevelCard challenge={challenge} {...binding} />
            <DurationCard settings={settings} field={durationField} />
            <ModeCard {...binding} />
            <MoreSettings {...binding} />
        </DetailScreen>
    );
}

export function SetupScreen(): ReactElement {
    const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
    const challenge = findChallenge(challengeId);

    return challenge ? <ChallengeSetup challenge={challenge} /> : <NotFoundScreen />;
}
