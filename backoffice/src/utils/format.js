import { dayIn } from '@towfolk/domain/dates';
import { deviceTimeZone, formatCount, formatFullDay } from '@towfolk/domain/format';

/** "Jan 15, 2027", by the agent's own clock. */
export const formatDate = (instant) => formatFullDay(dayIn(instant, deviceTimeZone()));

export const formatRating = ({ ratingAvg, ratingCount }) =>
  ratingCount ? `${ratingAvg.toFixed(1)} from ${formatCount(ratingCount, 'review')}` : 'No reviews';

/** "a · b", from the parts that there are. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
