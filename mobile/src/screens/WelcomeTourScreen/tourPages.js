import { formatPrice } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';

/** Each page's `points` map an icon to its line. */
export const TOUR_PAGES = [
  {
    illustration: 'rent',
    title: 'Rent the right trailer\nfrom a neighbor',
    points: {
      search: 'Search by place, dates and load',
      'car-sport': 'See if your vehicle can tow it',
      card: 'Pay only if the host says yes',
    },
  },
  {
    illustration: 'list',
    title: 'Put your parked\ntrailer to work',
    points: {
      pricetag: 'List for free, keep all the rent',
      calendar: 'Set your price, rules and days',
      wallet: `Get paid ${PAYOUT_DELAY_HOURS} hours after each trip starts`,
    },
  },
  {
    illustration: 'trust',
    title: 'Hitch up with people\nyou can trust',
    points: {
      'id-card': 'Renters and hosts pass an ID check',
      camera: 'Photos record each pickup and return',
      'shield-checkmark': `Damage coverage up to ${formatPrice(COVERAGE_TIERS.premium.capCents)}, and human support seven days a week`,
    },
  },
];
