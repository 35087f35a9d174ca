import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

import type { Article } from './content/types';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 296;
/** The origin of every scene is the centre of its floor. */
const VIEW_BOX = `-180 -206 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;

const styles = StyleSheet.create((theme) => ({
    card: {
        overflow: 'hidden',
        marginTop: theme.space(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    image: { aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, backgroundColor: theme.colors.accent },
    example: { gap: theme.space(1), padding: theme.space(5) },
}));

export function IllustrationCard({
    illustration: { Scene, description },
    example,
}: Pick<Article, 'illustration' | 'example'>): ReactElement {
    return (
        <View style={styles.card}>
            <View accessible role="img" aria-label={description} style={styles.image}>
                <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
                    <Scene />
                </Svg>
            </View>
            {example !== undefined && (
                <View accessible style={styles.example}>
                    <Text variant="captionStrong" color="textMuted">
                        For example
                    </Text>
                    <Text variant="bodyStrong">{example}</Text>
                </View>
            )}
        </View>
    );
}
