import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from './banner';

/** Names the rule that changed the value of a field. */
export function Hint({ text }: { text: string | null }): ReactElement | null {
    return text === null ? null : <Banner icon={Info} message={text} />;
}
