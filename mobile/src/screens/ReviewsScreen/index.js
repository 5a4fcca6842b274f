import { formatCount, formatMonth } from '@towfolk/domain/format';
import { PagedList, Screen } from '../../components/layout';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { StarSpread } from '../../components/reviews/StarSpread';
import { NO_REVIEWS } from '../../components/reviews/TrailerReviews';
import { Avatar, Column, EmptyState, IconLine, Row, Text } from '../../components/ui';
import { usePublishedReviews } from '../../hooks/useReviews';

const Person = ({ person }) => (
  <Row gap="lg">
    <Avatar person={person} size={64} />
    <Column grow gap="xxs">
      <Text variant="title" role="heading" aria-level={2}>
        {person.name}
      </Text>
      <Text variant="caption" color="muted">
        {`${formatCount(person.tripCount, 'trip')} · Joined ${formatMonth(person.createdAt)}`}
      </Text>
    </Column>
  </Row>
);

const Summary = ({ summary, person }) => (
  <>
    {person && <Person person={person} />}
    <StarSpread summary={summary} />
    <IconLine icon="shield-checkmark" iconColor="good">
      Every review is from a completed trip.
    </IconLine>
  </>
);

/** All the reviews of a trailer, or of a person. */
export function ReviewsScreen({ route }) {
  const query = usePublishedReviews(route.params);
  const { summary, person, reviews = [] } = query.data ?? {};
  return (
    <Screen title="Reviews" scroll={false}>
      <PagedList
        query={query}
        rows={reviews}
        renderRow={(review) => <ReviewCard review={review} />}
        header={summary?.ratingCount ? <Summary summary={summary} person={person} /> : undefined}
        empty={
          <EmptyState icon="star-outline" title={NO_REVIEWS.title} message={NO_REVIEWS.detail} />
        }
        // Nothing in the list takes focus, and a keyboard must still be able to scroll it.
        tabIndex={0}
      />
    </Screen>
  );
}
