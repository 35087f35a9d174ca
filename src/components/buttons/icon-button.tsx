import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';

type IconButtonProps = {
    icon: LucideIcon;
    /** The accessible name. */
    label: string;
    onPress(): void;
    disabled?: boolean;
};

const styles = StyleSheet.create((theme) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
}));

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps): ReactElement {
    return (
        <Touchable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.button}
        >
            <Icon icon={icon} />
        </Touchable>
    );
}
