import { findArticle, topicOf } from '@towfolk/domain/help';
import { ArticlePage } from '../../components/help/ArticlePage';
import { ArticleRow } from '../../components/help/ArticleRow';
import { WaysToAsk } from '../../components/help/WaysToAsk';
import { Screen } from '../../components/layout';
import { EmptyState, RowGroup, Section } from '../../components/ui';

export function HelpArticleScreen({ route: { params }, navigation }) {
  const article = findArticle(params.slug);
  if (!article) {
    return (
      <Screen title="Help">
        <EmptyState
          illustration="support"
          title="We couldn’t find that article"
          message="It may have moved. Try a search."
          action={{ title: 'Search Help', onPress: () => navigation.replace('Help') }}
        />
      </Screen>
    );
  }
  const topic = topicOf(article);
  return (
    <ArticlePage title="Help" eyebrow={topic.name} article={article} startAt={Number(params.at)}>
      <Section title="Related articles">
        <RowGroup>
          {topic.articles.map(
            (other) => other !== article && <ArticleRow key={other.slug} article={other} />,
          )}
        </RowGroup>
      </Section>
      <Section title="Still need a hand?">
        <WaysToAsk />
      </Section>
    </ArticlePage>
  );
}
