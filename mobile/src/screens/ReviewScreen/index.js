import { REVIEW_DAYS } from '@towfolk/domain/reviews';
import { Loaded, LoadedScreen, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { useReviewForm, useTripReviews } from '../../hooks/useReviews';
import { ReviewForm } from './components/ReviewForm';

const SCREEN = { title: 'Write a review', closes: true };

function whyClosed({ status }, mine) {
  if (mine) return { title: 'You’ve reviewed this trip', message: 'Thank you. It’s on your trip.' };
  return status === 'completed'
    ? {
        title: 'Reviews are closed',
        message: `They close ${REVIEW_DAYS} days after a trip is completed.`,
      }
    : { title: 'Nothing to review yet', message: 'Only a completed trip can be reviewed.' };
}

export function ReviewScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const trip = useBooking(bookingId);
  const reviews = useTripReviews(bookingId);
  const openTrip = () => navigation.popTo('Trip', { bookingId });
  const form = useReviewForm(bookingId, openTrip);

  const closed = (booking) => (
    <Screen {...SCREEN}>
      <Loaded query={reviews}>
        {({ mine }) => (
          <EmptyState
            icon="star-outline"
            {...whyClosed(booking, mine)}
            action={{ title: 'Open the trip', onPress: openTrip }}
          />
        )}
      </Loaded>
    </Screen>
  );
  return (
    <LoadedScreen query={trip} skeleton={[60, 150, 130]} {...SCREEN}>
      {(booking) =>
        booking.actions.includes('review') ? (
          <ReviewForm booking={booking} form={form} {...SCREEN} />
        ) : (
          closed(booking)
        )
      }
    </LoadedScreen>
  );
}
