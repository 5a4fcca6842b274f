import { useQuery } from '@tanstack/react-query';
import { reviewFormSchema } from '@towfolk/domain/reviews';
import { reviewKeys } from '../api/keys';
import { PUBLIC_DATA } from '../api/queryClient';
import { fetchPublishedReviews, fetchTripReviews, submitReview } from '../api/reviews';
import { TRIP_SUBJECTS } from './useBookings';
import { useLeaveGuard } from './useLeaveGuard';
import { usePagedQuery } from './usePagedQuery';
import { useSchemaForm } from './useSchemaForm';

const withSummary = ({ pages }) => ({
  summary: pages[0].summary,
  person: pages[0].person,
  reviews: pages.flatMap((page) => page.items),
});

/** The reviews of a trailer or of a person. Its `data` is `{ summary, person?, reviews }`. */
export const usePublishedReviews = ({ listingId, personId }) =>
  usePagedQuery(
    reviewKeys.published(listingId ?? personId),
    (cursor) => fetchPublishedReviews({ listingId, personId }, cursor),
    { select: withSummary, meta: PUBLIC_DATA },
  );

export const useTripReviews = (bookingId) =>
  useQuery({
    queryKey: reviewKeys.trip(bookingId),
    queryFn: () => fetchTripReviews(bookingId),
  });

export function useReviewForm(bookingId, onSubmitted) {
  const form = useSchemaForm(reviewFormSchema, {
    defaultValues: { stars: 0, text: '' },
    save: (review) => submitReview({ bookingId, ...review }),
    refreshes: [reviewKeys.subject, ...TRIP_SUBJECTS],
    success: 'Thanks for your review',
    onSuccess() {
      allowLeaving();
      onSubmitted();
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  return form;
}
