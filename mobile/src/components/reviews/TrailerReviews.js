import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@towfolk/domain/format';
import { usePublishedReviews } from '../../hooks/useReviews';
import { Loaded } from '../layout';
import { Button, Card, IconDisc, Row, Section, Titled } from '../ui';
import { ReviewCard } from './ReviewCard';
import { StarSpread } from './StarSpread';

const SHOWN_AT_FIRST = 3;

export const NO_REVIEWS = {
  title: 'No reviews yet',
  detail: 'Only people who have completed a trip can leave one.',
};

const NoReviews = () => (
  <Card>
    <Row gap="md">
      <IconDisc name="star-outline" />
      <Titled {...NO_REVIEWS} />
    </Row>
  </Card>
);

function LatestReviews({ listingId, summary, reviews }) {
  const navigation = useNavigation();
  const { ratingCount } = summary;
  return (
    <>
      <StarSpread summary={summary} />
      {reviews.slice(0, SHOWN_AT_FIRST).map((review) => (
        <ReviewCard key={review.id} review={review} lines={4} />
      ))}
      <Button
        kind="secondary"
        title={
          ratingCount > SHOWN_AT_FIRST
            ? `Show all ${formatCount(ratingCount, 'review')}`
            : 'Read in full'
        }
        onPress={() => navigation.navigate('Reviews', { listingId })}
      />
    </>
  );
}

/** The trailer page's section. */
export function TrailerReviews({ listingId }) {
  const query = usePublishedReviews({ listingId });
  return (
    <Section title="Reviews">
      <Loaded query={query} skeleton={[120]}>
        {(page) =>
          page.summary.ratingCount ? (
            <LatestReviews listingId={listingId} {...page} />
          ) : (
            <NoReviews />
          )
        }
      </Loaded>
    </Section>
  );
}
