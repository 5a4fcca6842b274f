import { findArticle } from '@towfolk/domain/help';
import { ArticleRow } from '../help/ArticleRow';
import { RowGroup } from '../ui';

export function ArticleLinks({ slugs }) {
  return (
    <RowGroup>
      {slugs.map((slug) => (
        <ArticleRow key={slug} article={findArticle(slug)} />
      ))}
    </RowGroup>
  );
}
