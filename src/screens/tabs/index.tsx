import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

const TAB_BAR_HEIGHT = 64;

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'text' : 'textMuted'} />,
        tabBarLabel: ({ focused }) => (
            <Text
                variant={focused ? 'captionStrong' : 'caption'}
                color={focused ? 'text' : 'textMuted'}
                maxFontScale={1.15}
            >
                {title}
            </Text>
        ),
    };
}

export function TabsLayout(): ReactElement {
    const { colors } = useUnistyles().theme;
    const insets = useSafeAreaInsets();

    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: {
                    height: TAB_BAR_HEIGHT + insets.bottom,
                    backgroundColor: colors.background,
                    borderColor: colors.surfaceRaised,
                    elevation: 0,
                },
            }}
        >
            <Tabs.Screen name="index" options={createTabOptions('Challenges', Footprints)} />
            <Tabs.Screen name="activity" options={createTabOptions('Activity', ChartColumn)} />
            <Tabs.Screen name="help" options={createTabOptions('Help', CircleQuestionMark)} />
        </Tabs>
    );
}
