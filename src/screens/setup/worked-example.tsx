import type { ReactElement } from 'react';

import { ClockDial } from '@/components/dial/clock-dial';
import { Text } from '@/components/primitives/text';
import { MODE_VERBS } from '@/domain/challenges/phrases';
import { getDialFace, getPromptScope } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import type { ChallengeSettings } from '@/domain/settings';

type WorkedExampleProps = { challenge: Challenge; settings: ChallengeSettings };

export function WorkedExample({ challenge, settings }: WorkedExampleProps): ReactElement {
    const scope = getPromptScope(challenge, settings.level, settings.clockArea);
    const { targets, sentence } = challenge.createExample(scope, MODE_VERBS[settings.mode]);

    return (
        <>
            <ClockDial size={236} face={getDialFace(challenge, settings)} targets={targets} />
            <Text variant="bodyStrong" align="center">
                {sentence}
            </Text>
        </>
    );
}
