import { formatPrice } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';

/** Each page's `points` map an icon to its line. */
export const TOUR_PAGES = [
  {
    illustration: 'rent',
    title: 'Rent the right trailer from a neighbor',
    points: {
      search: 'Search by place, dates and what you’re hauling',
      'car-sport': 'See whether your vehicle can tow it',
      card: 'Pay only when the owner says yes',
    },
  },
  {
    illustration: 'list',
    title: 'Put your parked trailer to work',
    points: {
      pricetag: 'List for free, with no setup, monthly or owner fee',
      calendar: 'Set your own price, rules and days',
      wallet: `Get paid ${PAYOUT_DELAY_HOURS} hours after each trip starts`,
    },
  },
  {
    illustration: 'trust',
    title: 'Hitch up with people you can trust',
    points: {
      'id-card': 'Every renter and owner passes an ID check',
      camera: 'Photos record each pickup and return',
      'shield-checkmark': `Damage coverage up to ${formatPrice(COVERAGE_TIERS.premium.capCents)}, and human support seven days a week`,
    },
  },
];
