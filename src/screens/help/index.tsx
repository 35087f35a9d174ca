import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/layout/link-row';
import { RowGroup } from '@/components/layout/row-group';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { TitleBar } from '@/components/layout/title-bar';

import { AboutCard } from './about-card';
import { ClockCard } from './clock-card';
import { DeleteAllSection } from './delete-all-section';
import { SafetyCard } from './safety-card';

function openArticle(articleId: string): void {
    router.navigate(`/article/${articleId}`);
}

export function HelpScreen(): ReactElement {
    return (
        <ScrollScreen>
            <TitleBar title="Help" />
            <ClockCard onPress={() => openArticle('clock')} />
            <SafetyCard onPress={() => openArticle('safety')} />
            <RowGroup>
                <LinkRow
                    icon={Trees}
                    label="A big circle outdoors"
                    onPress={() => openArticle('outdoors')}
                />
                <LinkRow
                    icon={Armchair}
                    label="Seated reaching"
                    onPress={() => openArticle('seated')}
                />
                <LinkRow
                    icon={Accessibility}
                    label="Using a wheelchair"
                    onPress={() => openArticle('wheelchair')}
                />
            </RowGroup>
            <RowGroup>
                <LinkRow
                    icon={FlaskConical}
                    label="Why step training"
                    onPress={() => openArticle('evidence')}
                />
                <LinkRow icon={Lock} label="Your data" onPress={() => openArticle('data')} />
                <LinkRow
                    icon={Settings}
                    label="Settings"
                    onPress={() => router.navigate('/settings')}
                />
            </RowGroup>
            <AboutCard />
            <DeleteAllSection />
        </ScrollScreen>
    );
}
