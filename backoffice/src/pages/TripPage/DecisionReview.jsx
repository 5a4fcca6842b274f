import { Alert } from '@mantine/core';
import { splitDamage } from '@towfolk/domain/claims';
import { formatMoney } from '@towfolk/domain/format';
import { Consequences } from '../../components/form/Consequences';
import { Quote } from '../../components/ui';
import { whoPaysWhat } from './whoPaysWhat';

export function DecisionReview({ trip: { claim, priceTerms }, decision }) {
  const award = formatMoney(decision.damageCents);
  const claimed = claim.amountCents ? formatMoney(claim.amountCents) : null;
  return (
    <>
      {claimed && decision.damageCents > claim.amountCents && (
        <Alert color="bad" title="This is more than was claimed">
          You’re awarding {award} on a {claimed} claim. Check for a missing decimal point.
        </Alert>
      )}
      <Consequences
        facts={{
          Claimed: claimed,
          Awarded: <b>{award}</b>,
          ...whoPaysWhat({ ...decision, ...splitDamage(decision, priceTerms) }),
        }}
      />
      <Quote by="Both people will read">{decision.reason}</Quote>
    </>
  );
}
