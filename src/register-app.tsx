// Unistyles must be configured before any module creates a style sheet. This file imports no
// component, and the router loads the routes only when it renders.
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppStoresContext } from '@/hooks/use-app-stores';
import type { Services } from '@/services/types';
import { createAppStores } from '@/stores/app-stores';
import { FONT_ASSETS } from '@/theme/font-assets';
import '@/theme/unistyles';

export function registerApp(services: Services): void {
    // The root layout hides the splash screen, once there is a screen under it.
    void SplashScreen.preventAutoHideAsync();
    const stores = createAppStores(services);

    function App(): ReactElement | null {
        const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
        const isReady = areFontsLoaded || fontError !== null;

        return isReady ? (
            <AppStoresContext value={stores}>
                <ExpoRoot context={require.context('./routes')} />
            </AppStoresContext>
        ) : null;
    }

    registerRootComponent(App);
}
