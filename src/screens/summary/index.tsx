import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/hooks/use-app-stores';

import { LoggableSummary } from './loggable-summary';
import { TooShortSummary } from './too-short-summary';

export function SummaryScreen(): ReactElement | null {
    const { summary, isOpen } = useStore(useAppStores().summaryStore);

    // Leaves after Save, Discard or Done, and when a link opens the route with no summary.
    useFocusEffect(
        useCallback(() => {
            if (!isOpen) {
                router.dismissTo('/');
            }
        }, [isOpen]),
    );

    if (!summary) {
        return null;
    }
    return summary.status === 'tooShort' ? (
        <TooShortSummary {...summary} />
    ) : (
        <LoggableSummary {...summary} />
    );
}
