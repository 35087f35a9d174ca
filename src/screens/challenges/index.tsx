import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/scroll-screen';
import { SectionHeading } from '@/components/layout/section-heading';
import { TitleBar } from '@/components/layout/title-bar';
import { MAIN_CHALLENGES, MORE_CHALLENGES, getChallenge } from '@/domain/challenges/catalog';
import { useLog } from '@/hooks/use-log';

import { ChallengeCard } from './challenge-card';
import { FirstLaunchCard, GoAgainCard } from './shortcut-card';
import { WeekStrip } from './week-strip';

export function ChallengesScreen(): ReactElement {
    const { entries } = useLog();
    const latestEntry = entries.at(0);

    return (
        <ScrollScreen hasTabBar>
            <TitleBar title="Challenges" />
            <WeekStrip entries={entries} />
            {latestEntry ? (
                <GoAgainCard challenge={getChallenge(latestEntry.challengeId)} />
            ) : (
                <FirstLaunchCard />
            )}
            {MAIN_CHALLENGES.map((challenge) => (
                <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
            <SectionHeading title="More challenges" />
            {MORE_CHALLENGES.map((challenge) => (
                <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
        </ScrollScreen>
    );
}
