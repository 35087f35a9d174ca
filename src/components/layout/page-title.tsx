import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

type PageTitleProps = { title: string; subtitle: string };

const styles = StyleSheet.create((theme) => ({
    block: { gap: theme.space(1) },
}));

export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
    return (
        <View style={styles.block}>
            <Text role="heading" variant="title">
                {title}
            </Text>
            <Text color="textMuted">{subtitle}</Text>
        </View>
    );
}
