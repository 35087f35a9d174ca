export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** Settings that apply to the whole app. */
export type Preferences = {
    appearance: Appearance;
    isVibrationEnabled: boolean;
    playsInSilentMode: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = {
    appearance: 'system',
    isVibrationEnabled: true,
    playsInSilentMode: false,
};
