import { useState, type ReactElement, type ReactNode } from 'react';

import { NavigationBar } from './navigation-bar';
import { PageTitle } from './page-title';
import { ScrollScreen, type ScrollScreenProps } from './scroll-screen';

type DetailScreenProps = Pick<ScrollScreenProps, 'children' | 'notices' | 'actions'> & {
    title: string;
    subtitle: string;
    headerAction?: ReactNode;
    onBack(): void;
};

/** The scroll offset at which the first line of the large title has left the viewport. */
const TITLE_HEIGHT = 44;

/** A pushed screen whose large `title` moves into the navigation bar as the content scrolls. */
export function DetailScreen({
    title,
    subtitle,
    headerAction,
    onBack,
    children,
    ...scrollScreenProps
}: DetailScreenProps): ReactElement {
    const [isTitleHidden, setIsTitleHidden] = useState(false);

    return (
        <ScrollScreen
            header={
                <NavigationBar
                    onBack={onBack}
                    title={isTitleHidden ? title : undefined}
                    action={headerAction}
                />
            }
            onScroll={(event) => setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
            {...scrollScreenProps}
        >
            <PageTitle title={title} subtitle={subtitle} />
            {children}
        </ScrollScreen>
    );
}
