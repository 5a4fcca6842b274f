import { groupConsecutiveDays } from '../../dates/index.js';
import { formatCount, formatDayRange, formatTime } from '../../format/index.js';
import {
  describeHandoverHours,
  findStayProblem,
  formatReplyTime,
  MAX_TRIP_DAYS,
} from '../../trips/index.js';
import { figures } from '../figures.js';
import { readDayCount } from './quantities.js';
import { joinSentences, prependToPassage } from './wording.js';

const MAX_LISTED_RANGES = 8;

function judgeDayCount(days, minDays) {
  const trip = `A trip of ${formatCount(days, 'day')}`;
  if (days < minDays) return `${trip} is too short.`;
  return days > MAX_TRIP_DAYS ? `${trip} is too long.` : `${trip} is fine, if the days are free.`;
}

export function describeTripLength({ listing: { minDays }, question }) {
  const days = readDayCount(question);
  const shortest = minDays > 1 ? `at least ${formatCount(minDays, 'day')}` : 'as little as one day';
  return {
    text: joinSentences(
      days && judgeDayCount(days, minDays),
      `This trailer rents for ${shortest}, and up to ${figures.longestTrip}.`,
    ),
  };
}

function judgeDates({ listing: { today, minDays }, dates, blocked, closedDays }) {
  const problem = findStayProblem(dates, { today, minDays, blocked, closedDays });
  const subject = `The dates that you chose, ${formatDayRange(dates.startDate, dates.endDate)},`;
  return problem ? `${subject} won’t work. ${problem.message}` : `${subject} are free.`;
}

function describeTakenDays({ listing, blocked }) {
  const takenDays = Object.keys(blocked)
    .filter((day) => day >= listing.today)
    .sort();
  if (takenDays.length === 0) return 'None of its upcoming days are taken.';
  const ranges = groupConsecutiveDays(
    takenDays.map((day) => ({ day })),
    () => 'taken',
  );
  const listed = ranges
    .slice(0, MAX_LISTED_RANGES)
    .map(({ firstDay, lastDay }) => formatDayRange(firstDay, lastDay));
  const rest = ranges.length > listed.length ? '; and some later days' : '';
  return `It’s taken on ${listed.join('; ')}${rest}.`;
}

export const describeAvailability = (context) => ({
  text: joinSentences(
    context.dates && context.blocked && judgeDates(context),
    context.blocked && describeTakenDays(context),
    'See the calendar under Availability on this trailer’s page. A day that you can’t pick there is taken, or has no pickup hours.',
  ),
});

export const describeLocation = ({ listing }) => ({
  text: `It’s in ${listing.approxCity}. You get the address once the host accepts, and you pick it up and return it there.`,
});

export const describeTimes = ({ listing }) => ({
  text: listing.handoverHours?.length
    ? `Its hours are ${describeHandoverHours(listing)}, local time in ${listing.approxCity}. You choose your pickup and return times at checkout.`
    : `Pickup and return are at ${formatTime(listing.handoverTime)}, local time in ${listing.approxCity}. A same-day trip is due by the end of that day. To meet at another hour, ask the host.`,
});

export const describeInstantBook = ({ listing, passage }) =>
  prependToPassage(
    listing.instantBook
      ? 'This trailer has instant book.'
      : 'This trailer’s host answers each request, so it doesn’t book instantly.',
    passage,
  );

export function describeReplyTime({ listing, passage }) {
  const replyTime = formatReplyTime(listing.usualReplyMinutes);
  const fact = listing.instantBook
    ? 'This trailer has instant book, so most trips need no answer.'
    : replyTime && `This host ${replyTime.toLowerCase()}.`;
  return prependToPassage(fact, passage);
}
