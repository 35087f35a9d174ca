import { clockArticle } from './clock';
import { dataArticle } from './data';
import { evidenceArticle } from './evidence';
import { outdoorsArticle } from './outdoors';
import { safetyArticle } from './safety';
import { seatedArticle } from './seated';
import { wheelchairArticle } from './wheelchair';

export const ARTICLES = {
    clock: clockArticle,
    outdoors: outdoorsArticle,
    seated: seatedArticle,
    wheelchair: wheelchairArticle,
    safety: safetyArticle,
    evidence: evidenceArticle,
    data: dataArticle,
};

export type ArticleId = keyof typeof ARTICLES;

export function isArticleId(value: string): value is ArticleId {
    return Object.keys(ARTICLES).includes(value);
}
