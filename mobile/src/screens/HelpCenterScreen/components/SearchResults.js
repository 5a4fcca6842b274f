import { formatCount } from '@towfolk/domain/format';
import { searchHelp } from '@towfolk/domain/help';
import { memo } from 'react';
import { ArticleRow } from '../../../components/help/ArticleRow';
import { Column, RowGroup, Section } from '../../../components/ui';

export const SearchResults = memo(function SearchResults({ sought }) {
  const results = searchHelp(sought);
  return (
    <Column aria-live="polite">
      {results.length ? (
        <Section title={formatCount(results.length, 'article')}>
          <RowGroup>
            {results.map(({ article, passage }) => (
              <ArticleRow key={article.slug} article={article} passage={passage} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <Section title="No articles match" hint="Try other words, or ask us." />
      )}
    </Column>
  );
});
