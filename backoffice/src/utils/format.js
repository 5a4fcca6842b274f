import { dayIn, wallClock } from '@towfolk/domain/dates';
import {
  getDeviceTimeZone,
  formatCount,
  formatDayRange,
  formatFullDay,
  formatTime,
} from '@towfolk/domain/format';

/** "Jan 15, 2027", by the agent's own clock. */
export const formatDate = (instant) => formatFullDay(dayIn(instant, getDeviceTimeZone()));

/** "Jan 15, 2027, 4:30 PM" */
export const formatDateAndTime = (instant) =>
  `${formatDate(instant)}, ${formatTime(wallClock(instant, getDeviceTimeZone()).time)}`;

/** "Jan 15 – 18, 2027" */
export const formatTripDates = ({ startDate, endDate }) =>
  `${formatDayRange(startDate, endDate)}, ${endDate.slice(0, 4)}`;

export const formatRating = ({ ratingAvg, ratingCount }) =>
  ratingCount ? `${ratingAvg.toFixed(1)} from ${formatCount(ratingCount, 'review')}` : 'No reviews';

/** "a · b", from the parts that there are. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
