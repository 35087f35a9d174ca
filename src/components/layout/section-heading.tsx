import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

const styles = StyleSheet.create((theme) => ({
    heading: { paddingTop: theme.space(2) },
}));

export function SectionHeading({ title }: { title: string }): ReactElement {
    return (
        <Text role="heading" variant="heading" style={styles.heading}>
            {title}
        </Text>
    );
}
