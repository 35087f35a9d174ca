import Info from 'lucide-react-native/icons/info';
import { use, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from './banner';
import { ScrollIntoViewContext } from '../layout/scroll-into-view';

/** Names the rule that changed the value of a field, and scrolls into view when it appears. */
export function Hint({ text }: { text: string | null }): ReactElement | null {
    const scrollIntoView = use(ScrollIntoViewContext);
    const viewRef = useRef<View>(null);

    function handleLayout(): void {
        if (viewRef.current) {
            scrollIntoView(viewRef.current);
        }
    }

    return text === null ? null : (
        <View key={text} ref={viewRef} onLayout={handleLayout}>
            <Banner icon={Info} message={text} />
        </View>
    );
}
