import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { ClockDial } from '@/components/dial/clock-dial';
import { Text } from '@/components/primitives/text';
import { MODE_VERBS } from '@/domain/challenges/phrases';
import { getDialFace, getPromptScope } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import type { ChallengeSettings } from '@/domain/settings';

type WorkedExampleProps = { challenge: Challenge; settings: ChallengeSettings };

const styles = StyleSheet.create((theme) => ({
    sentence: { maxWidth: theme.space(76), alignSelf: 'center' },
}));

export function WorkedExample({ challenge, settings }: WorkedExampleProps): ReactElement {
    const scope = getPromptScope(challenge, settings.level, settings.clockArea);
    const { targets, sentence } = challenge.createExample(scope, MODE_VERBS[settings.mode]);

    return (
        <>
            <ClockDial size={236} face={getDialFace(challenge, settings)} targets={targets} />
            <Text variant="bodyStrong" align="center" style={styles.sentence}>
                {sentence}
            </Text>
        </>
    );
}
