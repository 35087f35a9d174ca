import type { ComponentType } from 'react';

export type ListType = 'steps' | 'checklist' | 'facts';

export type ListItem = { title: string; text: string; source?: string };

/** `label` and `value` are spelled as they are on the Setup screen. */
export type SuggestedSetting = { label: string; value: string; reason: string };

export type Section = { heading: string } & (
    | { type: ListType; items: ListItem[] }
    | { type: 'settings'; settings: SuggestedSetting[] }
    | { type: 'dial'; target: number; caption: string }
    | { type: 'warning'; text: string }
);

export type Article = {
    title: string;
    introduction: string;
    illustration: {
        Scene: ComponentType;
        /** The accessible name of the image. */
        description: string;
    };
    /** A worked example of what `illustration` shows. */
    example?: string;
    sections: Section[];
    /** The challenge that a button at the end of the article opens. */
    suggestedChallengeId?: string;
};
