import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useNumberField, type NumberField } from '@/components/forms/use-number-field';
import { DURATION_MIN_RANGE, INTERVAL_SEC_RANGE } from '@/domain/settings';
import type { SettingsBinding } from '@/hooks/use-challenge-settings';

type SetupFields = {
    intervalField: NumberField;
    durationField: NumberField;
    /** Returns false when a typed value had to be corrected. */
    commitFields(): boolean;
};

export function useSetupFields({ settings, updateSettings }: SettingsBinding): SetupFields {
    const navigation = useNavigation();
    const intervalField = useNumberField(settings.intervalSec, INTERVAL_SEC_RANGE, (intervalSec) =>
        updateSettings({ intervalSec }),
    );
    const durationField = useNumberField(settings.durationMin, DURATION_MIN_RANGE, (durationMin) =>
        updateSettings({ durationMin }),
    );

    function commitFields(): boolean {
        const isIntervalValid = intervalField.commitText();
        const isDurationValid = durationField.commitText();
        return isIntervalValid && isDurationValid;
    }

    // Neither leaving the screen nor hiding Android's keyboard blurs the field being edited.
    const handleEditingEnd = useEffectEvent(() => void commitFields());
    useEffect(() => navigation.addListener('beforeRemove', handleEditingEnd), [navigation]);
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidHide', handleEditingEnd);
        return () => subscription.remove();
    }, []);

    return { intervalField, durationField, commitFields };
}
