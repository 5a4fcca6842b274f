import { formatCount } from '@towfolk/domain/format';
import { HELP_TOPICS } from '@towfolk/domain/help';
import { useState } from 'react';
import { ArticleRow } from '../../../components/help/ArticleRow';
import { Column, Icon, IconDisc, ListRow, RowGroup } from '../../../components/ui';

const ICONS = {
  choosing: 'search',
  renting: 'receipt',
  paying: 'card',
  trips: 'calendar',
  protection: 'shield-checkmark',
  towing: 'car',
  hosting: 'key',
  account: 'person',
};

function Topic({ topic: { id, name, articles } }) {
  const [open, setOpen] = useState(false);
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc name={ICONS[id]} tone={open ? 'brand' : 'neutral'} />}
        title={name}
        detail={formatCount(articles.length, 'article')}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && articles.map((article) => <ArticleRow key={article.slug} article={article} />)}
    </RowGroup>
  );
}

export const TopicList = () => (
  <Column gap="sm">
    {HELP_TOPICS.map((topic) => (
      <Topic key={topic.id} topic={topic} />
    ))}
  </Column>
);
