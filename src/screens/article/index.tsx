import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { DetailScreen } from '@/components/layout/detail-screen';
import { getChallenge } from '@/domain/challenges/catalog';

import { NotFoundScreen } from '../not-found';
import { ArticleSection } from './article-section';
import { ARTICLES, isArticleId } from './content';
import { IllustrationCard } from './illustration-card';

export function ArticleScreen(): ReactElement {
    const { articleId } = useLocalSearchParams<{ articleId: string }>();
    if (!isArticleId(articleId)) {
        return <NotFoundScreen />;
    }
    const { title, introduction, illustration, example, sections, suggestedChallengeId } =
        ARTICLES[articleId];

    return (
        <DetailScreen title={title} subtitle={introduction} onBack={router.back}>
            <IllustrationCard illustration={illustration} example={example} />
            {sections.map((section) => (
                <ArticleSection key={section.heading} section={section} />
            ))}
            {suggestedChallengeId !== undefined && (
                <Button
                    label={`Try ${getChallenge(suggestedChallengeId).name}`}
                    onPress={() => router.navigate(`/challenge/${suggestedChallengeId}`)}
                />
            )}
        </DetailScreen>
    );
}
