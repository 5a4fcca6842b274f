import { figures } from '../figures.js';

export default {
  slug: 'prices-and-fees',
  title: 'Prices and fees',
  summary: 'What makes up your total.',
  passages: [
    {
      heading: 'How is my total worked out?',
      text: `It has three parts, and nothing else is added at checkout. For example, ${figures.exampleDays} at ${figures.exampleDayPrice} with Premium is ${figures.exampleSubtotal} + ${figures.exampleCoverage} + ${figures.exampleFee} = ${figures.exampleTotal}.`,
      points: [
        'The owner’s day price, times the days',
        'Damage coverage for each day, if the trip has it',
        `A service fee of ${figures.serviceFee} of the rental price`,
      ],
      asks: [
        'how much does it cost to rent a trailer',
        'price breakdown',
        'why is checkout more than the listed price',
        'are there hidden fees or taxes',
        'why is it so expensive',
        'do you charge for mileage',
        'what are your rates',
      ],
    },
    {
      heading: 'What is the service fee?',
      text: `Renters pay ${figures.serviceFee} of the rental price. It pays for ID checks, payments and support. It isn’t charged on coverage, and it comes back in full whenever a trip is cancelled.`,
      asks: [
        'what is this additional fee on my total',
        'what percent does Towfolk add',
        'booking fee or platform fee',
        'can the fee be waived',
      ],
    },
    {
      heading: 'How are days counted?',
      text: 'From your pickup date to your return date, so Friday to Monday is three days. Picking up and returning on the same date counts as one day.',
      asks: [
        'do I pay for the return day',
        'is there an hourly or half day rate',
        'is a day 24 hours',
        'why am I billed for this many days',
      ],
    },
    {
      heading: 'Are there discounts?',
      text: 'Towfolk has no promo codes or weekly rates. Owners set their own day price, and the price that you request at is the price that you keep.',
      asks: [
        'coupon or promo code',
        'can I negotiate a cheaper price',
        'military or weekly discount',
        'the price changed after I booked',
      ],
    },
  ],
};
