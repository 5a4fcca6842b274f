import { ClaimScreen } from '../../screens/ClaimScreen';
import { ReviewScreen } from '../../screens/ReviewScreen';
import { ReviewsScreen } from '../../screens/ReviewsScreen';

export const reviewRoutes = {
  Claim: { screen: ClaimScreen, path: 'trips/:bookingId/claim', needs: 'account' },
  Review: {
    screen: ReviewScreen,
    path: 'trips/:bookingId/review',
    needs: 'account',
    slidesUp: true,
  },
  Reviews: { screen: ReviewsScreen, path: 'trailers/:listingId/reviews' },
  PersonReviews: { screen: ReviewsScreen, path: 'people/:personId/reviews' },
};
