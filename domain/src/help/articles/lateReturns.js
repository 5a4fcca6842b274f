import ASKS from '../examples/lateReturns.js';
import { figures } from '../figures.js';
import { describeLateDay } from '../trailer/index.js';

export default {
  slug: 'late-returns',
  title: 'Late returns',
  summary: 'When a trailer isn’t back on time.',
  passages: [
    {
      id: 'late',
      heading: 'What if I’m running late?',
      text: `Message or call the host as early as you can, since someone else may have the trailer next. Less than ${figures.overdueTime} late costs nothing. After that the trip is overdue, and the host can bill each late day that has begun: the day price, daily extras, coverage, service fee and any tax. Late days count until your return inspection reaches us. With delivery, dispute any day on which it was ready to collect. If you need another day, ask for it on your trip.`,
      forTrailer: describeLateDay,
      covers: ['extend'],
      asks: ASKS.late,
    },
    {
      id: 'not-returned',
      heading: 'What if my trailer hasn’t come back?',
      text: `Call and message the renter from the trip, and don’t confirm the return. If they record one anyway, answer “It isn’t back”. Once it’s back, you can bill the late days. For a trailer that you delivered, tap “It isn’t ready to collect”, or an agent may have to check them. We open a support ticket ${figures.stuckTime} after it was due, and you can talk to support sooner. An agent can then open a claim: coverage pays you up to its limit, and a renter who kept the trailer owes the whole amount. If you believe that it was stolen, tell the police too.`,
      isForHosts: true,
      asks: ASKS.notReturned,
    },
    {
      id: 'trailer-still-out',
      heading: 'What if the renter before me is late?',
      text: 'If your trailer is overdue from an earlier trip, we warn you a day before your pickup, and you can cancel for a full refund. The same goes if support takes its listing down.',
      asks: ASKS.trailerStillOut,
    },
  ],
};
