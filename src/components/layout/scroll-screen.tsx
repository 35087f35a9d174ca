import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Footer } from './footer';
import { Screen, type ScreenProps } from './screen';
import { ScrollIntoViewContext, useScrollController } from './scroll-into-view';
import { FIXED_MAX_FONT_SCALE, MaxFontScaleContext } from '../primitives/font-scale';

export type ScrollScreenProps = ScreenProps &
    Pick<ScrollViewProps, 'onScroll'> & {
        /** Fixed above the content. */
        header?: ReactNode;
        /** Scrolls with the content, at the full width of the screen. */
        panel?: ReactNode;
        /** Fixed above `actions`. The keyboard covers them. */
        notices?: ReactNode;
        /** Fixed at the bottom, above the safe area and the keyboard. */
        actions?: ReactNode;
        /** The tab bar already covers the bottom safe area. */
        hasTabBar?: boolean;
    };

/** Keeps the rest of a focused field, and its hint, visible below the caret. */
const CARET_CLEARANCE = 72;

const styles = StyleSheet.create((theme) => ({
    viewport: { flex: 1 },
    content: (bottomInset: number) => ({
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(1),
        paddingBottom: theme.space(4) + bottomInset,
    }),
    noticeViewport: { flexGrow: 0, maxHeight: '47%' },
    notices: { gap: theme.space(2), paddingHorizontal: theme.space(4), paddingTop: theme.space(2) },
}));

export function ScrollScreen({
    header,
    panel,
    notices,
    actions,
    hasTabBar = false,
    onScroll,
    statusBarFill,
    children,
}: ScrollScreenProps): ReactElement {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const { viewportRef, scrollViewRef, contentRef, scrollIntoView } = useScrollController();

    return (
        <Screen statusBarFill={statusBarFill}>
            {header}
            <View ref={viewportRef} style={styles.viewport}>
                <KeyboardAwareScrollView
                    ref={scrollViewRef}
                    tabIndex={0}
                    bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
                    bounces={!panel}
                    keyboardShouldPersistTaps="handled"
                    onScroll={onScroll}
                >
                    <View ref={contentRef}>
                        {panel}
                        <View style={styles.content(actions || hasTabBar ? 0 : insets.bottom)}>
                            <ScrollIntoViewContext value={scrollIntoView}>
                                {children}
                            </ScrollIntoViewContext>
                        </View>
                    </View>
                </KeyboardAwareScrollView>
            </View>
            {notices && (
                <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.noticeViewport}>
                    <View style={styles.notices}>
                        <MaxFontScaleContext value={FIXED_MAX_FONT_SCALE}>
                            {notices}
                        </MaxFontScaleContext>
                    </View>
                </ScrollView>
            )}
            {actions && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                        {actions}
                    </Footer>
                </KeyboardStickyView>
            )}
        </Screen>
    );
}
