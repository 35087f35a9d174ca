import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, SAVE_FAILED_MESSAGE } from '@/components/feedback/banner';
import { ChoiceList, type Choice } from '@/components/forms/choice-list';
import { SwitchRow } from '@/components/forms/switch-row';
import { DetailScreen } from '@/components/layout/detail-screen';
import { RowGroup } from '@/components/layout/row-group';
import { SectionHeading } from '@/components/layout/section-heading';
import { Icon } from '@/components/primitives/icon';
import type { Appearance } from '@/domain/preferences';
import { useAppStores } from '@/hooks/use-app-stores';

const APPEARANCE_CHOICES: Choice<Appearance>[] = [
    {
        value: 'system',
        label: 'System',
        description: 'Matches your phone',
        illustration: <Icon icon={Smartphone} />,
    },
    { value: 'light', label: 'Light', illustration: <Icon icon={Sun} /> },
    { value: 'dark', label: 'Dark', illustration: <Icon icon={Moon} /> },
];

export function SettingsScreen(): ReactElement {
    const { preferencesStore } = useAppStores();
    const { preferences, hasWriteFailed, updatePreferences } = useStore(preferencesStore);

    const failureBanner = (
        <Banner message={SAVE_FAILED_MESSAGE} advice="Your changes last until the app closes." />
    );

    return (
        <DetailScreen
            title="Settings"
            subtitle="These apply to every challenge."
            onBack={router.back}
            actions={hasWriteFailed && failureBanner}
        >
            <SectionHeading title="Appearance" />
            <ChoiceList
                label="Appearance"
                choices={APPEARANCE_CHOICES}
                selectedValue={preferences.appearance}
                onSelect={(appearance) => updatePreferences({ appearance })}
            />
            <SectionHeading title="During a session" />
            <RowGroup>
                <SwitchRow
                    label="Vibration"
                    description="A light tap with each prompt, and when you pause, resume or rest."
                    isOn={preferences.isVibrationEnabled}
                    onChange={(isVibrationEnabled) => updatePreferences({ isVibrationEnabled })}
                />
                <SwitchRow
                    label="Play sound in silent mode"
                    description="Hear the prompts even when your phone is set to silent."
                    isOn={preferences.playsInSilentMode}
                    onChange={(playsInSilentMode) => updatePreferences({ playsInSilentMode })}
                />
            </RowGroup>
        </DetailScreen>
    );
}
