import { Anchor, Group, Text } from '@mantine/core';
import { lowerLineItems } from '@towfolk/domain/balances';
import { formatMoney } from '@towfolk/domain/format';
import { sumForPayee } from '@towfolk/domain/pricing';
import { createBalanceReductionFormSchema } from '@towfolk/domain/staff';
import { Link } from 'react-router';
import { lowerBalance } from '../../api/finance';
import { useIsLead } from '../../stores/session';
import { formatDate, joinDetails } from '../../utils/format';
import { Consequences } from '../form/Consequences';
import { DollarsInput } from '../form/DollarsInput';
import { ReasonDialog } from '../form/ReasonDialog';
import { Panel } from '../ui';

const listConsequences = (balance, { amountCents }) => ({
  'The renter owed': formatMoney(balance.amountCents),
  'The renter will owe': formatMoney(amountCents),
  'The host’s share of that': formatMoney(
    sumForPayee(lowerLineItems(balance.lineItems, amountCents), 'owner'),
  ),
});

const LowerButton = ({ balance }) => (
  <ReasonDialog
    label="Lower"
    button={{ size: 'sm', flex: 'none' }}
    title="Lower this balance?"
    explanation="The renter owes less, and the host may get less. It can’t be raised again."
    readers="Both people will read this."
    confirm="Lower the balance"
    schema={createBalanceReductionFormSchema(balance.amountCents)}
    defaultValues={{ amountCents: '' }}
    renderReview={(reduction) => <Consequences facts={listConsequences(balance, reduction)} />}
    save={(reduction) => lowerBalance(balance.id, reduction)}
    done="The balance is lowered, and both people are told."
  >
    {(form) => (
      <DollarsInput
        label="New balance"
        description={`It is ${formatMoney(balance.amountCents)} now. 0 clears it.`}
        data-autofocus
        {...form.field('amountCents')}
      />
    )}
  </ReasonDialog>
);

const VERBS_BY_ROLE = { renter: 'Owes', owner: 'Is owed' };

function Balance({ balance }) {
  const { role, title, bookingId, amountCents, ownerCents, lineItems, createdAt } = balance;
  const isLead = useIsLead();
  return (
    <Group justify="space-between" align="start" wrap="nowrap">
      <div>
        <Text fw={600}>
          {VERBS_BY_ROLE[role] ?? 'The renter owes'}{' '}
          {formatMoney(role === 'owner' ? ownerCents : amountCents)}
        </Text>
        {title && (
          <Anchor component={Link} to={`/trips/${bookingId}`} size="sm">
            {title}
          </Anchor>
        )}
        <Text size="sm" c="dimmed">
          {joinDetails(
            lineItems.map(({ label }) => label).join(', '),
            `since ${formatDate(createdAt)}`,
          )}
        </Text>
      </div>
      {isLead && <LowerButton balance={balance} />}
    </Group>
  );
}

/** The unpaid ones of a trip's `balances`, or of a person's, which have their `role` and trip `title`. */
export function BalancesPanel({ balances }) {
  const isLead = useIsLead();
  const unpaid = balances.filter(({ status }) => status === 'due');
  if (unpaid.length === 0) return null;
  return (
    <Panel title="Unpaid balance">
      {unpaid.map((balance) => (
        <Balance key={balance.id} balance={balance} />
      ))}
      {!isLead && (
        <Text size="sm" c="dimmed">
          Only a lead can lower a balance.
        </Text>
      )}
    </Panel>
  );
}
