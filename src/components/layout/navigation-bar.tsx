import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useResponsiveLayout } from '@/theme/use-responsive-layout';

import { IconButton } from '../buttons/icon-button';
import { MaxFontScaleContext } from '../primitives/font-scale';
import { Text } from '../primitives/text';

type NavigationBarProps = { onBack(): void; title?: string; action?: ReactNode };

const styles = StyleSheet.create((theme) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
    },
    title: { flex: 1, paddingLeft: theme.space(1) },
}));

export function NavigationBar({ onBack, title, action }: NavigationBarProps): ReactElement {
    const { isNarrow } = useResponsiveLayout();

    return (
        <MaxFontScaleContext value={1}>
            <View style={styles.bar}>
                <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
                <View style={styles.title}>
                    {title !== undefined && (
                        <Text
                            role="heading"
                            variant={isNarrow ? 'captionStrong' : 'cardTitle'}
                            numberOfLines={2}
                        >
                            {title}
                        </Text>
                    )}
                </View>
                {action}
            </View>
        </MaxFontScaleContext>
    );
}
