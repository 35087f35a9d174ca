import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';

type StepperProps = PropsWithChildren<{ label: string; onStep(direction: -1 | 1): void }>;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    control: { flex: 1 },
}));

/** Puts − and + buttons on either side of `children`. */
export function Stepper({ label, onStep, children }: StepperProps): ReactElement {
    const name = label.toLowerCase();

    return (
        <View style={styles.row}>
            <IconButton icon={Minus} label={`Decrease ${name}`} onPress={() => onStep(-1)} />
            <View style={styles.control}>{children}</View>
            <IconButton icon={Plus} label={`Increase ${name}`} onPress={() => onStep(1)} />
        </View>
    );
}
