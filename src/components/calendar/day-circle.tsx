import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

type DayCircleProps = { date: string; isActive: boolean; isToday: boolean };

const styles = StyleSheet.create((theme) => ({
    // Yoga applies `aspectRatio` before `maxWidth`, so one view with both would be an oval.
    frame: { width: '88%', maxWidth: theme.space(11) },
    circle: (isActive: boolean) => ({
        width: '100%',
        aspectRatio: 1,
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        borderWidth: 1,
        borderColor: isActive ? theme.colors.accent : theme.colors.border,
        backgroundColor: isActive ? theme.colors.accent : 'transparent',
    }),
    // The fill alone would make colour the only cue.
    activeMark: {
        position: 'absolute',
        bottom: '10%',
        alignSelf: 'center',
        width: theme.space(1),
        height: theme.space(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.onAccent,
    },
    today: { borderWidth: 2, borderColor: theme.colors.text },
}));

/** One date, filled when the user exercised on it. It takes most of its parent's width. */
export function DayCircle({ date, isActive, isToday }: DayCircleProps): ReactElement {
    const day = dayjs(date);
    const dayName = isToday ? 'Today' : day.format('dddd D MMMM');

    return (
        <View style={styles.frame}>
            <View
                accessible
                role="img"
                aria-label={`${dayName}, ${isActive ? 'active' : 'no session'}`}
                style={[styles.circle(isActive), isToday && styles.today]}
            >
                <Text
                    variant="captionStrong"
                    color={isActive ? 'onAccent' : 'textMuted'}
                    align="center"
                    maxFontScale={1.2}
                >
                    {day.date()}
                </Text>
                {isActive && <View style={styles.activeMark} />}
            </View>
        </View>
    );
}
