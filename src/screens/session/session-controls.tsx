import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { GuardedButton } from '@/components/buttons/guarded-button';
import { MaxFontScaleContext } from '@/components/primitives/font-scale';
import { useAppStores } from '@/hooks/use-app-stores';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', gap: theme.space(3) },
    // Fixed shares keep Stop where it is when Pause becomes Resume.
    mainControl: { flex: 7 },
    stopControl: { flex: 5 },
}));

export function SessionControls({ onStop }: { onStop(): void }): ReactElement {
    const { sessionStore } = useAppStores();
    const { pauseSession, resumeSession } = sessionStore.getState();
    const isPaused = useStore(sessionStore, ({ session }) => session?.state === 'paused');

    return (
        <MaxFontScaleContext value={1}>
            <View style={styles.row}>
                <View style={styles.mainControl}>
                    {isPaused ? (
                        <GuardedButton
                            size="large"
                            icon={Play}
                            isIconFilled
                            label="Resume"
                            onPress={resumeSession}
                        />
                    ) : (
                        <Button
                            size="large"
                            icon={Pause}
                            isIconFilled
                            label="Pause"
                            onPress={pauseSession}
                        />
                    )}
                </View>
                <View style={styles.stopControl}>
                    <Button
                        variant="secondary"
                        size="large"
                        icon={Square}
                        isIconFilled
                        label="Stop"
                        onPress={onStop}
                    />
                </View>
            </View>
        </MaxFontScaleContext>
    );
}
