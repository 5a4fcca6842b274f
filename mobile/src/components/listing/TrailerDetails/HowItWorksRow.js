import { formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, meetsCoverage, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import {
  FREE_CANCEL_HOURS,
  INSTANT_NOTICE_HOURS,
  LATE_REFUND_PERCENT,
  RESPONSE_HOURS,
} from '@towfolk/domain/trips';
import { IconDisc, Row, Titled } from '../../ui';
import { SheetRow } from './SheetRow';

function describeCoverage(minimum) {
  const offers = Object.entries(COVERAGE_TIERS)
    .filter(([id, tier]) => tier.capCents > 0 && meetsCoverage(id, minimum))
    .map(
      ([, { name, capCents, dayCents }]) =>
        `${name} covers damage up to ${formatPrice(capCents)} for ${formatPrice(dayCents)} a day.`,
    );
  const choice =
    minimum === 'none'
      ? 'Without coverage, you pay for any damage.'
      : `This host adds ${COVERAGE_TIERS[minimum].name} to every trip.`;
  return [...offers, choice].join(' ');
}

const INSTANT_BOOK_TERMS = `With ${INSTANT_NOTICE_HOURS} hours’ notice, this trailer usually books instantly and you’re charged at once. Checkout tells you if it needs a request instead. `;

const topicsFor = ({ minCoverageTier, instantBook }) => [
  {
    icon: 'paper-plane-outline',
    title: 'Requesting',
    detail: `${instantBook ? INSTANT_BOOK_TERMS : ''}A request puts a hold on your card, and the host has up to ${RESPONSE_HOURS} hours to answer. You’re charged only if they accept. The service fee is ${SERVICE_FEE_PERCENT}% of the rent. Always pay in Towfolk, never in cash.`,
  },
  {
    icon: 'arrow-undo-outline',
    title: 'Refunds',
    detail: `Cancel more than ${FREE_CANCEL_HOURS} hours before pickup for a full refund. After that you get back ${LATE_REFUND_PERCENT}% of the rent, and all coverage and fees. If the host cancels, you get everything back.`,
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Coverage',
    detail: describeCoverage(minCoverageTier),
  },
];

export function HowItWorksRow({ listing }) {
  return (
    <SheetRow icon="help-circle-outline" title="How requesting, refunds and coverage work">
      {topicsFor(listing).map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconDisc name={icon} size={36} />
          <Titled title={title} detail={detail} />
        </Row>
      ))}
    </SheetRow>
  );
}
