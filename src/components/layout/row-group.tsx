import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Divider } from './divider';

type RowGroupProps = Pick<ViewProps, 'children' | 'role' | 'aria-label'> & {
    /** False for rows that already lie on a surface. */
    hasCard?: boolean;
};

const styles = StyleSheet.create((theme) => ({
    card: {
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
}));

export function RowGroup({ children, hasCard = true, ...viewProps }: RowGroupProps): ReactElement {
    return (
        <View style={hasCard && styles.card} {...viewProps}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={index}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}
