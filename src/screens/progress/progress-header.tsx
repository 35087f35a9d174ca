import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Banner } from '@/components/feedback/banner';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { FIXED_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/primitives/font-scale';
import type { LogEntry } from '@/domain/activity/log-entry';
import { createReportDocument } from '@/domain/activity/report';
import { useSendDocument } from '@/hooks/use-send-document';

type ProgressHeaderProps = { title?: string; entries: LogEntry[]; today: string };

const styles = StyleSheet.create((theme) => ({
    error: { paddingHorizontal: theme.space(4), paddingBottom: theme.space(2) },
}));

/** The error is fixed under its button, so that it is visible at any scroll offset. */
export function ProgressHeader({ title, entries, today }: ProgressHeaderProps): ReactElement {
    const { isSending, errorMessage, sendDocument } = useSendDocument(() =>
        createReportDocument(entries, today),
    );

    const sendButton = (
        <Button
            size="small"
            icon={Mail}
            label="Send report"
            disabled={isSending}
            onPress={sendDocument}
        />
    );

    return (
        <>
            <NavigationBar
                title={title}
                action={entries.length > 0 && sendButton}
                onBack={router.back}
            />
            {errorMessage !== null && (
                <View style={styles.error}>
                    <MaxFontScaleContext value={FIXED_MAX_FONT_SCALE}>
                        <Banner message={errorMessage} />
                    </MaxFontScaleContext>
                </View>
            )}
        </>
    );
}
