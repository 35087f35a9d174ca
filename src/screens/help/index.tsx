import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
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
import { ARTICLES, type ArticleId } from '../article/content';

function openArticle(articleId: ArticleId): void {
    router.navigate(`/article/${articleId}`);
}

function ArticleRow({ articleId, icon }: { articleId: ArticleId; icon: LucideIcon }): ReactElement {
    return (
        <LinkRow
            icon={icon}
            label={ARTICLES[articleId].title}
            onPress={() => openArticle(articleId)}
        />
    );
}

export function HelpScreen(): ReactElement {
    return (
        <ScrollScreen hasTabBar>
            <TitleBar title="Help" />
            <ClockCard onPress={() => openArticle('clock')} />
            <SafetyCard onPress={() => openArticle('safety')} />
            <RowGroup>
                <ArticleRow articleId="outdoors" icon={Trees} />
                <ArticleRow articleId="seated" icon={Armchair} />
                <ArticleRow articleId="wheelchair" icon={Accessibility} />
            </RowGroup>
            <RowGroup>
                <ArticleRow articleId="evidence" icon={FlaskConical} />
                <ArticleRow articleId="data" icon={Lock} />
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
