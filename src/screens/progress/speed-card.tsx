import { Fragment, useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Divider } from '@/components/layout/divider';
import { Text } from '@/components/primitives/text';
import type { SpeedSetting } from '@/domain/activity/progress';

import { SpeedRow } from './speed-row';

const PAGE_SIZE = 8;

export function SpeedCard({ speedSettings }: { speedSettings: SpeedSetting[] }): ReactElement {
    const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

    return (
        <Card title="Speed setting">
            <Text variant="caption" color="textMuted">
                The time you chose between prompts. Shorter is faster.
            </Text>
            {speedSettings.slice(0, rowLimit).map((setting) => (
                <Fragment key={setting.latestEntry.id}>
                    <Divider />
                    <SpeedRow setting={setting} />
                </Fragment>
            ))}
            {speedSettings.length > rowLimit && (
                <Button
                    variant="secondary"
                    size="small"
                    label="Show more"
                    onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
                />
            )}
        </Card>
    );
}
