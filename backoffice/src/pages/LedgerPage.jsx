import { SimpleGrid, Table, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatMoney, formatSignedMoney } from '@towfolk/domain/format';
import { ledgerBalancesQuery } from '../api/finance';
import { Heading, Page, Paged } from '../components/layout';
import { Figure, Panel } from '../components/ui';

// A balance is positive for a debit and negative for a credit.
const SIDES = [
  { title: 'Debit', getCents: ({ balanceCents }) => Math.max(0, balanceCents) },
  { title: 'Credit', getCents: ({ balanceCents }) => Math.max(0, -balanceCents) },
];

const ACCOUNT_DESCRIPTIONS = {
  gateway: 'Charges, less the refunds and payouts that were sent',
  renter_payable: 'Refunds that the gateway hasn’t sent yet',
  owner_payable: 'Earnings and awards that aren’t paid out yet',
  tax_payable: 'For the states, less what was refunded',
  service_fee_income: 'After refunds',
  coverage_income: 'After refunds',
  claims_expense: 'Coverage awards, less what renters repaid',
  goodwill_expense: 'Refunds that agents gave at Towfolk’s cost',
};

const sumBalances = (accounts, idPattern) =>
  accounts
    .filter(({ account }) => idPattern.test(account))
    .reduce((sum, { balanceCents }) => sum + balanceCents, 0);

const listTotals = (accounts) => [
  { title: 'Held', cents: sumBalances(accounts, /^gateway$/), note: 'Before the gateway’s fees' },
  {
    title: 'Owed to others',
    cents: -sumBalances(accounts, /_payable$/),
    note: 'Hosts, renters and states',
  },
  {
    title: 'Net revenue',
    cents: -sumBalances(accounts, /_(income|expense)$/),
    note: 'What is left for Towfolk',
  },
];

const Totals = ({ accounts }) => (
  <SimpleGrid cols={3}>
    {listTotals(accounts).map(({ title, cents, note }) => (
      <Panel key={title} title={title}>
        <Figure note={note}>{formatSignedMoney(cents)}</Figure>
      </Panel>
    ))}
  </SimpleGrid>
);

const AccountsTable = ({ accounts }) => (
  <Table tabularNums>
    <Table.Thead>
      <Table.Tr>
        <Table.Th>Account</Table.Th>
        {SIDES.map(({ title }) => (
          <Table.Th key={title} ta="right" w={160}>
            {title}
          </Table.Th>
        ))}
      </Table.Tr>
    </Table.Thead>
    <Table.Tbody>
      {accounts.map((account) => (
        <Table.Tr key={account.account}>
          <Table.Td>
            <Text fw={600}>{account.label}</Text>
            <Text size="sm" c="dimmed">
              {ACCOUNT_DESCRIPTIONS[account.account]}
            </Text>
          </Table.Td>
          {SIDES.map(({ title, getCents }) => (
            <Table.Td key={title} ta="right">
              {getCents(account) ? formatMoney(getCents(account)) : '–'}
            </Table.Td>
          ))}
        </Table.Tr>
      ))}
      <Table.Tr fw={700}>
        <Table.Td>Total</Table.Td>
        {SIDES.map(({ title, getCents }) => (
          <Table.Td key={title} ta="right">
            {formatMoney(accounts.reduce((sum, account) => sum + getCents(account), 0))}
          </Table.Td>
        ))}
      </Table.Tr>
    </Table.Tbody>
  </Table>
);

export const LedgerPage = () => (
  <Page title="Ledger">
    <Heading
      title="Ledger"
      subtitle="Each account’s balance to date. Debits always equal credits."
    />
    <Paged query={useInfiniteQuery(ledgerBalancesQuery)}>
      {(accounts) => (
        <>
          <Totals accounts={accounts} />
          <Panel flush>
            <AccountsTable accounts={accounts} />
          </Panel>
        </>
      )}
    </Paged>
  </Page>
);
