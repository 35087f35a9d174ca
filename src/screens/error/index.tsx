import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { MessageScreen } from '@/components/feedback/message-screen';
import { useAppStores } from '@/hooks/use-app-stores';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { theme } = useUnistyles();
    const { sessionStore } = useAppStores();

    // The session runs outside React, and would keep counting without its screen. Stopping it
    // offers its Summary after a retry or a relaunch.
    useEffect(() => sessionStore.getState().stopSession(), [sessionStore]);

    return (
        <>
            <StatusBar style={theme.foregroundStyle} />
            <MessageScreen
                title="Something went wrong"
                message="Your saved sessions are safe. If this keeps happening, close Stepdial and open it again."
                actionLabel="Try again"
                onAction={retry}
            />
        </>
    );
}
