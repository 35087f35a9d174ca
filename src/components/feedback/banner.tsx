import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { useAnnouncement } from './use-announcement';
import { Button } from '../buttons/button';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

type BannerProps = {
    message: string;
    advice?: string;
    icon?: LucideIcon;
    action?: { label: string; onPress(): void };
    /** Omits the icon and some padding, for a narrow column. */
    isCompact?: boolean;
};

export const SAVE_FAILED_MESSAGE = 'Could not save — free some space and try again';

const styles = StyleSheet.create((theme) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(3),
        borderRadius: theme.radius.banner,
        backgroundColor: theme.colors.warning,
    },
    compactBanner: { paddingHorizontal: theme.space(3), paddingVertical: theme.space(2) },
    content: { flex: 1, gap: theme.space(2) },
}));

export function Banner({
    message,
    advice,
    icon = TriangleAlert,
    action,
    isCompact = false,
}: BannerProps): ReactElement {
    const { isStacked } = useResponsiveLayout();
    useAnnouncement(advice === undefined ? message : `${message}. ${advice}`);

    return (
        <View role="alert" style={[styles.banner, isCompact && styles.compactBanner]}>
            {!isStacked && !isCompact && <Icon icon={icon} color="onAccent" />}
            <View style={styles.content}>
                <View>
                    <Text variant="captionStrong" color="onAccent">
                        {message}
                    </Text>
                    {advice !== undefined && (
                        <Text variant="caption" color="onAccent">
                            {advice}
                        </Text>
                    )}
                </View>
                {action && <Button variant="onBanner" size="small" {...action} />}
            </View>
        </View>
    );
}
