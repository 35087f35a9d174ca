import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { useAppStores } from '@/hooks/use-app-stores';
import type { Summary } from '@/stores/summary-store';

import { SummaryPanel } from './summary-panel';
import { SummaryRows } from './summary-rows';

export function TooShortSummary({ entry, status }: Summary): ReactElement {
    const { closeSummary } = useAppStores().summaryStore.getState();

    return (
        <ScrollScreen
            statusBarFill="surfaceRaised"
            panel={<SummaryPanel entry={entry} status={status} />}
            actions={
                <ButtonRow>
                    <Button variant="secondary" label="Done" flexGrow={2} onPress={closeSummary} />
                    <Button
                        label="Try again"
                        flexGrow={3}
                        onPress={() => router.dismissTo(`/challenge/${entry.challengeId}`)}
                    />
                </ButtonRow>
            }
        >
            <SummaryRows entry={entry} />
        </ScrollScreen>
    );
}
