import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

type LinkRowProps = { label: string; value?: string; icon?: LucideIcon; onPress(): void };

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingVertical: theme.space(4),
    },
    texts: (isNarrow: boolean) => ({
        flex: 1,
        flexDirection: isNarrow ? 'column' : 'row',
        justifyContent: 'space-between',
        columnGap: theme.space(2),
    }),
}));

/** A row that opens a screen or a sheet. */
export function LinkRow({ label, value, icon, onPress }: LinkRowProps): ReactElement {
    const { isNarrow, isStacked } = useResponsiveLayout();
    const hasValue = value !== undefined;

    return (
        <Touchable
            role="button"
            aria-label={hasValue ? `${label}, ${value}` : label}
            onPress={() => onPress()}
            style={styles.row}
        >
            {icon && !isStacked && <Icon icon={icon} />}
            <View style={styles.texts(isNarrow)}>
                {hasValue && <Text color="textMuted">{label}</Text>}
                <Text variant="bodyStrong">{value ?? label}</Text>
            </View>
            <Icon icon={ChevronRight} size={20} />
        </Touchable>
    );
}
