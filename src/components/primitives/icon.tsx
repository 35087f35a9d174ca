import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorToken } from '@/theme/tokens';

type IconProps = {
    icon: LucideIcon;
    size?: number;
    color?: ColorToken;
    isFilled?: boolean;
};

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
    icon: Glyph,
    size = 24,
    color = 'text',
    isFilled = false,
}: IconProps): ReactElement {
    const { theme } = useUnistyles();
    const iconColor = theme.colors[color];

    return (
        <View aria-hidden>
            <Glyph size={size} color={iconColor} fill={isFilled ? iconColor : 'none'} />
        </View>
    );
}
