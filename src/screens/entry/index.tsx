import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useAppStores } from '@/hooks/use-app-stores';

import { NotFoundScreen } from '../not-found';
import { EntryDetail } from './entry-detail';

export function EntryScreen(): ReactElement {
    const { entryId } = useLocalSearchParams<{ entryId: string }>();
    const { logStore } = useAppStores();

    // Read once, so that a deleted entry stays on screen while the route animates out.
    const entry = useMemo(
        () => logStore.getState().entries.find(({ id }) => id === entryId),
        [logStore, entryId],
    );

    return entry ? <EntryDetail key={entry.id} entry={entry} /> : <NotFoundScreen />;
}
