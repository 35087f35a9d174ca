import { useStore, type ExtractState } from 'zustand';

import type { LogStore } from '@/stores/log-store';

import { useAppStores } from './use-app-stores';

export function useLog(): ExtractState<LogStore> {
    return useStore(useAppStores().logStore);
}
