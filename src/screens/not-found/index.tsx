import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/feedback/message-screen';

export function NotFoundScreen(): ReactElement {
    return (
        <MessageScreen
            title="There is nothing here"
            message="The link may be old, or the session may have been deleted."
            actionLabel="Go to Challenges"
            onAction={() => router.dismissTo('/')}
        />
    );
}
