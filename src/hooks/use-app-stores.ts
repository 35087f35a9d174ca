import { createContext, use } from 'react';

import type { AppStores } from '@/stores/app-stores';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
    const stores = use(AppStoresContext);
    if (!stores) {
        throw new Error('useAppStores requires an AppStoresContext provider');
    }
    return stores;
}
