import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { TitleBar } from '@/components/layout/title-bar';
import { getProgress } from '@/domain/activity/progress';
import { useLog } from '@/hooks/use-log';
import { useToday } from '@/hooks/use-today';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { CalendarCard } from './calendar-card';
import { ProgressHeader } from './progress-header';
import { SpeedCard } from './speed-card';
import { WeeksCard } from './weeks-card';

const TITLE = 'Progress';

export function ProgressScreen(): ReactElement {
    const { entries } = useLog();
    const today = useToday();
    // A narrow navigation bar cannot hold both the title and "Send report".
    const { isNarrow } = useResponsiveLayout();
    const progress = getProgress(entries, today);

    return (
        <ScrollScreen
            header={
                <ProgressHeader
                    title={isNarrow ? undefined : TITLE}
                    entries={entries}
                    today={today}
                />
            }
        >
            {isNarrow && <TitleBar title={TITLE} />}
            {entries.length === 0 ? (
                <EmptyState
                    title="Nothing to show yet"
                    message="Save a session, and your minutes and active days will appear here."
                    actionLabel="Go to Challenges"
                    onAction={() => router.dismissTo('/')}
                />
            ) : (
                <>
                    <WeeksCard weeks={progress.weeks} latestEntry={entries[0]} />
                    <CalendarCard
                        activeDates={progress.activeDates}
                        startDate={progress.startDate}
                        today={today}
                    />
                    <SpeedCard speedSettings={progress.speedSettings} />
                </>
            )}
        </ScrollScreen>
    );
}
