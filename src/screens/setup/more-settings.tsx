import type { ReactElement } from 'react';

import { AreaIcon } from '@/components/dial/mini-dial';
import { ChoiceRow } from '@/components/forms/choice-row';
import { RowGroup } from '@/components/layout/row-group';
import { AREA_POSITIONS } from '@/domain/clock';
import { ANSWER_REVEAL_NAMES, CLOCK_AREA_NAMES, REST_SCHEDULE_NAMES } from '@/domain/labels';
import {
    ANSWER_REVEALS,
    CLOCK_AREAS,
    COUNTDOWN_SECONDS,
    REST_SCHEDULES,
    type AnswerReveal,
    type ClockArea,
    type CountdownSec,
    type RestSchedule,
} from '@/domain/settings';
import type { SettingsBinding } from '@/hooks/use-challenge-settings';

const AREA_DESCRIPTIONS: Record<ClockArea, string> = {
    whole: 'Every direction',
    front: '9 to 3, nothing behind you',
    back: '3 to 9, to practise going back',
    right: '12 to 6, for your right side',
    left: '6 to 12, for your left side',
};

const REVEAL_DESCRIPTIONS: Record<AnswerReveal, string> = {
    immediate: 'Best while you are learning',
    halfway: 'Think first, then check yourself',
    never: 'Work it all out in your head',
};

const COUNTDOWN_DESCRIPTIONS: Record<CountdownSec, string> = {
    3: 'The phone is within reach',
    10: 'You have a few steps to go',
    20: 'You have further to go',
};

const REST_DESCRIPTIONS: Record<RestSchedule, string> = {
    none: 'Keep going to the end',
    '20/20': 'Short bursts',
    '60/30': 'Steady rounds',
    '120/60': 'Long rounds',
};

const AREA_CHOICES = CLOCK_AREAS.map((value) => ({
    value,
    label: CLOCK_AREA_NAMES[value],
    description: AREA_DESCRIPTIONS[value],
    illustration: <AreaIcon positions={AREA_POSITIONS[value]} size={56} />,
}));

const REVEAL_CHOICES = ANSWER_REVEALS.map((value) => ({
    value,
    label: ANSWER_REVEAL_NAMES[value],
    description: REVEAL_DESCRIPTIONS[value],
}));

const COUNTDOWN_CHOICES = COUNTDOWN_SECONDS.map((value) => ({
    value,
    label: `${value} seconds`,
    description: COUNTDOWN_DESCRIPTIONS[value],
}));

const REST_CHOICES = REST_SCHEDULES.map((value) => ({
    value,
    label: REST_SCHEDULE_NAMES[value],
    description: REST_DESCRIPTIONS[value],
}));

export function MoreSettings({ settings, updateSettings }: SettingsBinding): ReactElement {
    return (
        <RowGroup>
            <ChoiceRow
                label="Clock area"
                explanation="Use half the clock if you hold a worktop or rail, sit down or want to train one side."
                choices={AREA_CHOICES}
                selectedValue={settings.clockArea}
                onSelect={(clockArea) => updateSettings({ clockArea })}
            />
            <ChoiceRow
                label="Show the answer"
                explanation="Choose when the clock on screen lights up the place to go."
                choices={REVEAL_CHOICES}
                selectedValue={settings.answerReveal}
                onSelect={(answerReveal) => updateSettings({ answerReveal })}
            />
            <ChoiceRow
                label="Time to get ready"
                explanation="How long you have to reach the centre after you tap Start or Resume."
                choices={COUNTDOWN_CHOICES}
                selectedValue={settings.countdownSec}
                onSelect={(countdownSec) => updateSettings({ countdownSec })}
            />
            <ChoiceRow
                label="Rest breaks"
                explanation="Work in rounds. Rests do not count towards the session length."
                choices={REST_CHOICES}
                selectedValue={settings.restSchedule}
                onSelect={(restSchedule) => updateSettings({ restSchedule })}
            />
        </RowGroup>
    );
}
