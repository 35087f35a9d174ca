import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { getToday } from '@/domain/activity/dates';

import { useAppStores } from './use-app-stores';

/** Today's date, refreshed at midnight and on return to the foreground. */
export function useToday(): string {
    const { appLifecycle } = useAppStores();
    const [today, setToday] = useState(getToday);

    useEffect(() => {
        let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

        function scheduleRefresh(): void {
            clearTimeout(midnightTimeout);
            midnightTimeout = setTimeout(refreshToday, dayjs().endOf('day').diff() + 1);
        }

        function refreshToday(): void {
            setToday(getToday());
            scheduleRefresh();
        }

        scheduleRefresh();
        const unsubscribe = appLifecycle.addForegroundListener(refreshToday);

        return () => {
            clearTimeout(midnightTimeout);
            unsubscribe();
        };
    }, [appLifecycle]);

    return today;
}
