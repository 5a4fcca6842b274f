import ASKS from '../examples/pricesAndFees.js';
import { figures } from '../figures.js';
import {
  describeDayCount,
  describeDiscounts,
  describePrice,
  describeServiceFee,
  describeTax,
} from '../trailer/index.js';

export default {
  slug: 'prices-and-fees',
  title: 'Prices and fees',
  summary: 'What makes up your total.',
  passages: [
    {
      id: 'price',
      heading: 'What does a rental cost?',
      text: `You see every line before you pay. For example, ${figures.exampleDays} at ${figures.exampleDayPrice} with Premium and no tax is ${figures.exampleSubtotal} + ${figures.exampleCoverage} + ${figures.exampleFee} = ${figures.exampleTotal}.`,
      points: [
        'Rent: the host’s day price times the days, or less with a week or month price',
        'Any extras and delivery that you choose',
        'Damage coverage for each day, if the trip has it',
        `A service fee of ${figures.serviceFee} of the rent`,
        'Tax, where it applies',
      ],
      forTrailer: describePrice,
      covers: ['service-fee', 'tax'],
      asks: ASKS.price,
    },
    {
      id: 'service-fee',
      heading: 'What is the service fee?',
      text: `Renters pay ${figures.serviceFee} of the rent, and hosts pay nothing. It goes to Towfolk, which takes nothing from the rent. It isn’t charged on coverage, extras or delivery, and it comes back in full whenever a trip is cancelled.`,
      forTrailer: describeServiceFee,
      asks: ASKS.serviceFee,
    },
    {
      id: 'day-count',
      heading: 'How are days counted?',
      text: 'From your pickup date to your return date, so Friday to Monday is three days. Picking up and returning on the same date counts as one day. There are no hourly or half-day rates, and weekends cost the same as weekdays.',
      forTrailer: describeDayCount,
      covers: ['price'],
      asks: ASKS.dayCount,
    },
    {
      id: 'discounts',
      heading: 'Are there discounts?',
      text: 'Many hosts set a lower price for a week or a month, and you always get the cheapest mix of day, week and month prices that covers your trip. Towfolk has no promo codes, other discounts or bargaining, and the price that you request at is the price that you keep.',
      forTrailer: describeDiscounts,
      covers: ['price'],
      asks: ASKS.discounts,
    },
    {
      id: 'tax',
      heading: 'Is tax added?',
      text: 'Where Towfolk collects tax for the trailer’s state, it’s a line of its own at checkout and on your receipt, so you see it before you pay. The rate, and whether it applies to fees too, varies by state. Checkout can’t apply an exemption, so if you have one, ask support.',
      forTrailer: describeTax,
      covers: ['price'],
      asks: ASKS.tax,
    },
  ],
};
