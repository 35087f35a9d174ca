import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FIXED_MAX_FONT_SCALE } from '@/components/primitives/font-scale';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import type { ListItem, ListType } from './content/types';

type ListRowProps = { item: ListItem; index: number; listType: ListType };

const styles = StyleSheet.create((theme) => ({
    row: (isStacked: boolean) => ({
        flexDirection: isStacked ? 'column' : 'row',
        gap: theme.space(3),
        paddingVertical: theme.space(4),
    }),
    badge: {
        width: theme.space(9),
        height: theme.space(9),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    texts: { flexShrink: 1, gap: theme.space(1) },
}));

export function ListRow({ item, index, listType }: ListRowProps): ReactElement {
    const { isStacked } = useResponsiveLayout();

    return (
        <View accessible style={styles.row(isStacked)}>
            {listType === 'steps' && (
                <View style={styles.badge}>
                    <Text variant="cardTitle" color="onAccent" maxFontScale={FIXED_MAX_FONT_SCALE}>
                        {index + 1}
                    </Text>
                </View>
            )}
            {listType === 'checklist' && (
                <View style={styles.badge}>
                    <Icon icon={Check} size={20} color="onAccent" />
                </View>
            )}
            <View style={styles.texts}>
                <Text variant="cardTitle">{item.title}</Text>
                <Text color="textMuted">{item.text}</Text>
                {item.source !== undefined && (
                    <Text variant="caption" color="textMuted">
                        {item.source}
                    </Text>
                )}
            </View>
        </View>
    );
}
