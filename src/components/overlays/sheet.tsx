import BottomSheet, {
    BottomSheetScrollView,
    type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { PageTitle } from '../layout/page-title';

export type SheetProps = PropsWithChildren<{
    title: string;
    message: string;
    /** Called for a tap on the backdrop, a downward drag, Android Back or the escape gesture. */
    onDismiss(): void;
}>;

/** Ends before the keyboard's animation does: a sheet that is still moving cannot scroll. */
const ANIMATION_CONFIG = { duration: 200 };
/** An unsteady tap moves less than this, and so stays a tap. */
const DRAG_THRESHOLDS: [number, number] = [-16, 16];

const styles = StyleSheet.create((theme) => ({
    viewport: { flex: 1 },
    title: { paddingBottom: theme.space(2) },
    backdrop: { flex: 1, backgroundColor: theme.colors.backdrop },
    content: (bottomInset: number) => ({
        gap: theme.space(3),
        paddingHorizontal: theme.space(5),
        paddingTop: theme.space(7),
        paddingBottom: theme.space(3) + bottomInset,
    }),
}));

/**
 * Open for as long as it is mounted. The native modal covers the tab bar, receives Android Back
 * and keeps a screen reader inside the sheet.
 */
export function Sheet({ title, message, onDismiss, children }: SheetProps): ReactElement {
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

    // The keyboard of a field behind the sheet would cover the sheet's buttons.
    useEffect(() => Keyboard.dismiss(), []);

    // A sheet's own field and its buttons come last, and must stay in the space above the keyboard.
    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
            scrollViewRef.current?.scrollToEnd(),
        );
        return () => subscription.remove();
    }, []);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onDismiss}
        >
            <GestureHandlerRootView>
                <View collapsable={false} onAccessibilityEscape={onDismiss} style={styles.viewport}>
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        onPress={onDismiss}
                        style={styles.backdrop}
                    />
                    <BottomSheet
                        // By default the sheet is one accessible element, which hides its controls.
                        accessible={false}
                        accessibilityRole={null}
                        accessibilityLabel={null}
                        backgroundComponent={null}
                        handleComponent={null}
                        topInset={insets.top}
                        animationConfigs={ANIMATION_CONFIG}
                        activeOffsetY={DRAG_THRESHOLDS}
                        enablePanDownToClose
                        onClose={onDismiss}
                        style={{
                            overflow: 'hidden',
                            borderTopLeftRadius: theme.radius.card,
                            borderTopRightRadius: theme.radius.card,
                            backgroundColor: theme.colors.surface,
                        }}
                    >
                        <BottomSheetScrollView
                            ref={scrollViewRef}
                            keyboardShouldPersistTaps="handled"
                        >
                            <View style={styles.content(Math.max(insets.bottom, keyboardHeight))}>
                                <View style={styles.title}>
                                    <PageTitle title={title} subtitle={message} />
                                </View>
                                {children}
                            </View>
                        </BottomSheetScrollView>
                    </BottomSheet>
                </View>
            </GestureHandlerRootView>
        </Modal>
    );
}
