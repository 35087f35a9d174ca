import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Banner } from '@/components/feedback/banner';
import { TitleBar } from '@/components/layout/title-bar';
import { createLogDocument } from '@/domain/activity/csv';
import { getWeekRange } from '@/domain/activity/dates';
import { getActiveDates, getPeriodTotals } from '@/domain/activity/totals';
import { formatCount } from '@/domain/format';
import { useLog } from '@/hooks/use-log';
import { useSendDocument } from '@/hooks/use-send-document';

import { ProgressLink } from './progress-link';
import { TotalsCard } from './totals-card';

const styles = StyleSheet.create((theme) => ({
    header: {
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(1),
        paddingBottom: theme.space(3),
    },
}));

export function ActivityHeader({ today }: { today: string }): ReactElement {
    const { entries, unreadableCount } = useLog();
    const { isSending, errorMessage, sendDocument } = useSendDocument(() =>
        createLogDocument(entries, today),
    );
    const hasEntries = entries.length > 0;

    const sendButton = (
        <Button
            size="small"
            icon={Mail}
            label="Send log"
            disabled={isSending}
            onPress={sendDocument}
        />
    );

    return (
        <View style={styles.header}>
            <TitleBar title="Activity" action={hasEntries && sendButton} />
            {errorMessage !== null && <Banner message={errorMessage} />}
            {unreadableCount > 0 && (
                <Banner
                    message={`${formatCount(unreadableCount, 'session')} could not be read`}
                    advice="Nothing has been erased. The totals count only the sessions shown."
                />
            )}
            <TotalsCard periods={getPeriodTotals(entries, today)} />
            {hasEntries && (
                <ProgressLink activeDayCount={getActiveDates(entries, getWeekRange(today)).size} />
            )}
        </View>
    );
}
