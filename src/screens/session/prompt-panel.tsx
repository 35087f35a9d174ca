import { StatusBar } from 'expo-status-bar';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import type { Question } from '@/domain/challenges/types';
import type { Fill, Theme } from '@/theme/tokens';

import { STAY_SIGN_WIDTH, type PromptLayout } from './prompt-layout';
import { PromptText } from './prompt-text';
import { useSession } from './session-context';
import { SessionTitle } from './session-title';

type PromptPanelProps = {
    title: string;
    /** Hidden while paused, but it keeps its space so that the dial does not move. */
    caption?: string;
    layout: PromptLayout;
};

const BOTTOM_PADDING = 8;

const styles = StyleSheet.create((theme) => ({
    panel: (backgroundColor: string, topInset: number) => ({
        overflow: 'hidden',
        paddingTop: topInset,
        paddingBottom: BOTTOM_PADDING,
        borderBottomLeftRadius: theme.radius.panel,
        borderBottomRightRadius: theme.radius.panel,
        backgroundColor,
    }),
    lowerHalf: (backgroundColor: string, textHeight: number) => ({
        position: 'absolute',
        bottom: 0,
        width: '100%',
        height: textHeight / 2 + BOTTOM_PADDING,
        backgroundColor,
    }),
    outline: (borderColor: string) => ({
        ...StyleSheet.absoluteFillObject,
        borderWidth: 2,
        borderTopWidth: 0,
        borderBottomLeftRadius: theme.radius.panel,
        borderBottomRightRadius: theme.radius.panel,
        borderColor,
    }),
    textArea: (height: number) => ({
        height,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    }),
    paused: { fontSize: 76, lineHeight: 92 },
    staySign: { width: STAY_SIGN_WIDTH, alignItems: 'center' },
    caption: { height: theme.space(7) },
}));

/** One fill for the whole panel, or one for each line of a pair of colours. */
function getPanelFills(question: Question | null, theme: Theme): Fill[] {
    if (question === null) {
        return [{ color: theme.colors.surfaceRaised, foregroundStyle: theme.foregroundStyle }];
    }
    if (question.variant === 'stay') {
        return [{ color: theme.colors.danger, foregroundStyle: 'light' }];
    }
    if (question.colours) {
        return question.colours.map((colour) => theme.challengeFills[colour.id]);
    }
    return [{ color: theme.colors.accent, foregroundStyle: 'dark' }];
}

export function PromptPanel({ title, caption, layout }: PromptPanelProps): ReactElement {
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    const session = useSession();
    const prompt = session.state === 'running' ? session.currentPrompt : null;
    const fills = getPanelFills(prompt, theme);
    const [upperFill, lowerFill = upperFill] = fills;
    const textColor = upperFill.foregroundStyle === 'light' ? 'onDark' : 'onAccent';

    return (
        <View style={styles.panel(upperFill.color, insets.top)}>
            <StatusBar style={upperFill.foregroundStyle} />
            {fills.length > 1 && <View style={styles.lowerHalf(lowerFill.color, layout.height)} />}
            {lowerFill.outline !== undefined && <View style={styles.outline(lowerFill.outline)} />}
            <SessionTitle title={title} color={textColor} />
            <View style={styles.textArea(layout.height)}>
                {prompt?.variant === 'stay' && (
                    <View style={styles.staySign}>
                        <Icon icon={Hand} size={72} color={textColor} />
                        <Text variant="title" color={textColor} maxFontScale={1}>
                            Stay
                        </Text>
                    </View>
                )}
                {prompt && (
                    <PromptText
                        text={prompt.text}
                        layout={layout}
                        upperColor={theme.foregroundColors[upperFill.foregroundStyle]}
                        lowerColor={theme.foregroundColors[lowerFill.foregroundStyle]}
                    />
                )}
                {session.state === 'paused' && (
                    <Text role="heading" variant="display" style={styles.paused}>
                        Paused
                    </Text>
                )}
            </View>
            {caption !== undefined && (
                <Text
                    variant="cardTitle"
                    color={textColor}
                    align="center"
                    maxFontScale={1.15}
                    style={styles.caption}
                >
                    {prompt && (prompt.caption ?? caption)}
                </Text>
            )}
        </View>
    );
}
