import { Checkbox, SimpleGrid, Textarea } from '@mantine/core';
import { IconScale } from '@tabler/icons-react';
import { claimDecisionFormSchema, splitDamage } from '@towfolk/domain/claims';
import { formatMoney } from '@towfolk/domain/format';
import { isWriteOff } from '@towfolk/domain/trips';
import { decideDispute } from '../../api/trips';
import { ActionDialog } from '../../components/form/ActionDialog';
import { Consequences } from '../../components/form/Consequences';
import { DollarsInput } from '../../components/form/DollarsInput';
import { useAgentLimit } from '../../hooks/useAgentLimit';
import { DecisionReview } from './DecisionReview';
import { whoPaysWhat } from './whoPaysWhat';

function readOutcome(form, { priceTerms }) {
  const typed = (name) => claimDecisionFormSchema.shape[name].safeParse(form.watch(name)).data ?? 0;
  const keptByRenter = form.watch('keptByRenter');
  return {
    ...splitDamage({ damageCents: typed('damageCents'), keptByRenter }, priceTerms),
    keptByRenter,
    damageCents: typed('damageCents'),
    refundCents: typed('refundCents'),
  };
}

export function DecideButton({ trip }) {
  const findLimitMessage = useAgentLimit();

  function findBlocker(form) {
    const { damageCents, refundCents } = readOutcome(form, trip);
    return findLimitMessage(damageCents, refundCents && trip.refundCents + refundCents);
  }

  return (
    <ActionDialog
      label="Decide"
      icon={IconScale}
      button={{ variant: 'filled' }}
      title="Decide this dispute"
      explanation={`The money moves and the trip completes. ${isWriteOff(trip) ? 'This trailer’s later trips are cancelled and refunded. ' : ''}This can’t be undone.`}
      confirm="Send decision"
      schema={claimDecisionFormSchema}
      defaultValues={{ damageCents: '', refundCents: '0', keptByRenter: false, reason: '' }}
      findBlocker={findBlocker}
      renderReview={(decision) => <DecisionReview trip={trip} decision={decision} />}
      save={(decision) => decideDispute(trip.id, decision)}
      done="The dispute is decided, and both people are told."
    >
      {(form) => (
        <>
          <SimpleGrid cols={2}>
            <DollarsInput
              label="Owed to the host"
              description={
                trip.claim.amountCents
                  ? `${formatMoney(trip.claim.amountCents)} was claimed`
                  : 'For the trailer'
              }
              data-autofocus
              {...form.field('damageCents')}
            />
            <DollarsInput
              label="Refund to the renter"
              description={`At most ${formatMoney(trip.refundableCents)}`}
              {...form.field('refundCents')}
            />
          </SimpleGrid>
          {trip.lossCause === 'never_returned' && (
            <Checkbox
              label="The renter kept the trailer"
              description="They owe the whole award whatever the coverage, earn no trip and can’t review."
              {...form.field('keptByRenter')}
            />
          )}
          <Consequences facts={whoPaysWhat(readOutcome(form, trip))} />
          <Textarea
            label="Reason"
            description="Both people will read this."
            minRows={3}
            maxRows={8}
            {...form.field('reason')}
          />
        </>
      )}
    </ActionDialog>
  );
}
