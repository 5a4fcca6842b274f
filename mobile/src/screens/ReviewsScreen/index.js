import { PagedList, Screen } from '../../components/layout';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { StarSpread } from '../../components/reviews/StarSpread';
import { NO_REVIEWS } from '../../components/reviews/TrailerReviews';
import { EmptyState, IconLine } from '../../components/ui';
import { usePublishedReviews } from '../../hooks/useReviews';

const Summary = ({ summary }) => (
  <>
    <StarSpread summary={summary} />
    <IconLine icon="shield-checkmark" iconColor="good">
      Every review comes from a completed trip.
    </IconLine>
  </>
);

/** All the reviews of a trailer, or of a person. */
export function ReviewsScreen({ route }) {
  const query = usePublishedReviews(route.params);
  const { summary, reviews = [] } = query.data ?? {};
  return (
    <Screen title="Reviews" scroll={false}>
      <PagedList
        query={query}
        rows={reviews}
        renderRow={(review) => <ReviewCard review={review} />}
        header={summary?.ratingCount ? <Summary summary={summary} /> : undefined}
        empty={
          <EmptyState icon="star-outline" title={NO_REVIEWS.title} message={NO_REVIEWS.detail} />
        }
      />
    </Screen>
  );
}
