import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/forms/segmented-control';
import { Card } from '@/components/layout/card';
import { getPromptScope } from '@/domain/challenges/scope';
import type { Challenge } from '@/domain/challenges/types';
import { MODE_NAMES } from '@/domain/labels';
import { LEVELS, MODES } from '@/domain/settings';
import type { SettingsBinding } from '@/hooks/use-challenge-settings';

const MODE_SEGMENTS = MODES.map((mode) => ({ value: mode, label: MODE_NAMES[mode] }));
const LEVEL_SEGMENTS = LEVELS.map((level) => ({
    value: level,
    label: String(level),
    accessibleName: `Level ${level}`,
}));

export function LevelCard({
    challenge,
    settings,
    updateSettings,
}: SettingsBinding & { challenge: Challenge }): ReactElement {
    const scope = getPromptScope(challenge, settings.level, settings.clockArea);

    return (
        <Card title="Level" caption={challenge.describeLevel(scope)}>
            <SegmentedControl
                label="Level"
                segments={LEVEL_SEGMENTS.slice(0, challenge.maxLevel)}
                selectedValue={settings.level}
                onSelect={(level) => updateSettings({ level })}
            />
        </Card>
    );
}

export function ModeCard({ settings, updateSettings }: SettingsBinding): ReactElement {
    return (
        <Card title="Mode">
            <SegmentedControl
                label="Mode"
                segments={MODE_SEGMENTS}
                selectedValue={settings.mode}
                onSelect={(mode) => updateSettings({ mode })}
            />
        </Card>
    );
}
