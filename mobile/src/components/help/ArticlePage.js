import { useRef } from 'react';
import { space } from '../../theme';
import { Screen } from '../layout';
import { Card, Column, Text } from '../ui';
import { PassageBody } from './PassageBody';

/** An article or a policy. It opens at the passage whose position is `startAt`. */
export function ArticlePage({ title, eyebrow, article, startAt, children }) {
  const scroller = useRef(null);
  const scrollHere = ({ nativeEvent }) =>
    scroller.current.scrollTo({ y: nativeEvent.layout.y - space.sm, animated: false });
  return (
    <Screen title={title} scrollRef={scroller}>
      <Column gap="sm">
        <Text variant="eyebrow" color="brandText">
          {eyebrow}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {article.title}
        </Text>
        <Text color="muted">{article.summary}</Text>
      </Column>
      {article.passages.map((passage, index) => (
        <Card
          key={passage.heading}
          gap="sm"
          onLayout={index > 0 && index === startAt ? scrollHere : undefined}
        >
          <Text variant="section" role="heading" aria-level={3}>
            {passage.heading}
          </Text>
          <PassageBody passage={passage} />
        </Card>
      ))}
      {children}
    </Screen>
  );
}
