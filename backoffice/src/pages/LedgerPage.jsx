import { Table } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatMoney } from '@towfolk/domain/format';
import { ledgerBalancesQuery } from '../api/finance';
import { Heading, Page, Paged } from '../components/layout';
import { Panel } from '../components/ui';

// A balance is positive for a debit and negative for a credit.
const SIDES = [
  { title: 'Debit', getCents: ({ balanceCents }) => Math.max(0, balanceCents) },
  { title: 'Credit', getCents: ({ balanceCents }) => Math.max(0, -balanceCents) },
];

const AccountsTable = ({ accounts }) => (
  <Table tabularNums>
    <Table.Thead>
      <Table.Tr>
        <Table.Th>Account</Table.Th>
        {SIDES.map(({ title }) => (
          <Table.Th key={title} ta="right" w={200}>
            {title}
          </Table.Th>
        ))}
      </Table.Tr>
    </Table.Thead>
    <Table.Tbody>
      {accounts.map((account) => (
        <Table.Tr key={account.account}>
          <Table.Td>{account.label}</Table.Td>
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
    <Panel flush>
      <Paged query={useInfiniteQuery(ledgerBalancesQuery)}>
        {(accounts) => <AccountsTable accounts={accounts} />}
      </Paged>
    </Panel>
  </Page>
);
