import type { ReactElement } from 'react';

import { ClockDial } from '@/components/dial/clock-dial';
import { RowGroup } from '@/components/layout/row-group';
import { SectionHeading } from '@/components/layout/section-heading';
import { Text } from '@/components/primitives/text';
import { CLOCK_POSITIONS } from '@/domain/clock';

import type { Section } from './content/types';
import { ListRow } from './list-row';
import { SettingRow } from './setting-row';
import { WarningCard } from './warning-card';

export function ArticleSection({ section }: { section: Section }): ReactElement {
    if (section.type === 'warning') {
        return <WarningCard heading={section.heading} text={section.text} />;
    }
    if (section.type === 'dial') {
        return (
            <>
                <SectionHeading title={section.heading} />
                <Text color="textMuted">{section.caption}</Text>
                <ClockDial
                    size={232}
                    face={{ positions: CLOCK_POSITIONS }}
                    targets={[section.target]}
                />
            </>
        );
    }
    if (section.type === 'settings') {
        return (
            <>
                <SectionHeading title={section.heading} />
                <Text color="textMuted">Set these in any challenge.</Text>
                <RowGroup>
                    {section.settings.map((setting) => (
                        <SettingRow key={setting.label} {...setting} />
                    ))}
                </RowGroup>
            </>
        );
    }
    return (
        <>
            <SectionHeading title={section.heading} />
            <RowGroup>
                {section.items.map((item, index) => (
                    <ListRow key={item.title} item={item} index={index} listType={section.type} />
                ))}
            </RowGroup>
        </>
    );
}
