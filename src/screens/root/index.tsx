import { Stack, router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { isInProgress } from '@/domain/session/queries';
import { useAppStores } from '@/hooks/use-app-stores';
import { hasUnsavedEntry } from '@/stores/summary-store';
import { applyAppearance } from '@/theme/unistyles';

const EXERCISE_SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function RootLayout(): ReactElement {
    const { theme } = useUnistyles();
    const { preferencesStore, sessionStore, summaryStore } = useAppStores();
    const appearance = useStore(preferencesStore, (state) => state.preferences.appearance);
    const backgroundColor = theme.colors.background;

    useLayoutEffect(() => applyAppearance(appearance), [appearance]);

    useEffect(() => {
        void setBackgroundColorAsync(backgroundColor);
    }, [backgroundColor]);

    // A launch can find an unsaved draft. Android also recreates the activity, and with it the
    // navigation state but not the stores, when the system's text size or language changes.
    useEffect(() => {
        if (isInProgress(sessionStore.getState().session)) {
            router.navigate('/session');
        } else if (hasUnsavedEntry(summaryStore.getState())) {
            router.navigate('/summary');
        }
        SplashScreen.hide();
    }, [sessionStore, summaryStore]);

    return (
        <GestureHandlerRootView>
            <KeyboardProvider preload={false}>
                <StatusBar style={theme.foregroundStyle} />
                <Stack
                    screenOptions={{
                        headerShown: false,
                        // On iOS, a full-screen back swipe would capture drags of a slider.
                        fullScreenGestureEnabled: false,
                        contentStyle: { backgroundColor },
                    }}
                >
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen
                        name="challenge/[challengeId]/options"
                        options={{ presentation: 'fullScreenModal' }}
                    />
                    <Stack.Screen name="session" options={EXERCISE_SCREEN_OPTIONS} />
                    <Stack.Screen name="summary" options={EXERCISE_SCREEN_OPTIONS} />
                </Stack>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
