import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { NavigationBar } from './navigation-bar';
import { PageTitle } from './page-title';
import { ScrollScreen } from './scroll-screen';

type DetailScreenProps = PropsWithChildren<{
    title: string;
    subtitle: string;
    /** Fixed at the bottom, above the safe area. */
    footer?: ReactNode;
    onBack(): void;
}>;

/** The scroll offset at which the first line of the large title has left the viewport. */
const TITLE_HEIGHT = 44;

/** A pushed screen whose large `title` moves into the navigation bar as the content scrolls. */
export function DetailScreen({
    title,
    subtitle,
    footer,
    onBack,
    children,
}: DetailScreenProps): ReactElement {
    const [isTitleHidden, setIsTitleHidden] = useState(false);

    return (
        <ScrollScreen
            header={<NavigationBar onBack={onBack} title={isTitleHidden ? title : undefined} />}
            actions={footer}
            onScroll={(event) => setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
        >
            <PageTitle title={title} subtitle={subtitle} />
            {children}
        </ScrollScreen>
    );
}
