import { PagedList, Screen } from '../../components/layout';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { StarSpread } from '../../components/reviews/StarSpread';
import { EmptyState, IconLine } from '../../components/ui';
import { usePublishedReviews } from '../../hooks/useReviews';
import { PersonHeading, TrailerHeading } from './components/SubjectHeadings';

const Summary = ({ summary, person, listingId }) => (
  <>
    {person && <PersonHeading person={person} />}
    {listingId ? <TrailerHeading listingId={listingId} /> : null}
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
        header={
          summary?.ratingCount ? (
            <Summary summary={summary} person={person} listingId={route.params.listingId} />
          ) : undefined
        }
        empty={
          <EmptyState
            icon="star-outline"
            title="No reviews yet"
            message="Only people who have completed a trip can leave one."
          />
        }
        // Nothing in the list takes focus, and a keyboard must still be able to scroll it.
        tabIndex={0}
      />
    </Screen>
  );
}
