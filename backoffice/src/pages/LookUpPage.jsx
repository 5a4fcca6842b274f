import { Group, SegmentedControl, Text, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { useQueries } from '@tanstack/react-query';
import { lookUpField, MAX_MATCHES } from '@towfolk/domain/staff';
import { useState } from 'react';
import { hasMatchQuery } from '../api/lookUp';
import { Heading, Page } from '../components/layout';
import { ListingsTable, PeopleTable, TicketsTable, TripsTable } from '../components/records/tables';
import { Empty, Panel } from '../components/ui';
import { useAddressFilters } from '../hooks/useAddressFilters';

const TYPING_PAUSE_MS = 250;

const KINDS = [
  { value: 'people', label: 'People', Table: PeopleTable, by: 'name, e-mail or phone' },
  { value: 'listings', label: 'Listings', Table: ListingsTable, by: 'title or city' },
  { value: 'trips', label: 'Trips', Table: TripsTable, by: 'renter or host' },
  { value: 'tickets', label: 'Tickets', Table: TicketsTable, by: 'number or person' },
];

const capNotice = (items) =>
  items.length >= MAX_MATCHES && (
    <Text c="dimmed" ta="center" p="md">
      A search stops at {MAX_MATCHES} matches. Add a word to narrow it.
    </Text>
  );

function Results({ kind: { Table, value, by }, q }) {
  const problem = lookUpField.safeParse(q).error?.issues[0].message;
  if (problem) return <Empty icon={IconSearch} title="Not a search yet" text={problem} py={64} />;
  const empty = q ? (
    <Empty
      icon={IconSearch}
      title={`No ${value} match`}
      text={`Search by ${by}, or try fewer words.`}
      py={64}
    />
  ) : (
    <Empty art="rent" title={`No ${value} yet`} text="The newest ones will show here." />
  );
  return <Table filter={{ q }} empty={empty} footer={q ? capNotice : undefined} />;
}

/** An id, a link or a ticket number leaves only the kinds that it matches. Words leave them all. */
function useAvailableKinds(q) {
  const { id, ticketNumber } = lookUpField.safeParse(q).data ?? {};
  const results = useQueries({
    queries: id || ticketNumber ? KINDS.map(({ value }) => hasMatchQuery(value, q)) : [],
  });
  const matchingKinds = KINDS.filter((_kind, index) => results[index]?.data);
  return matchingKinds.length ? matchingKinds : KINDS;
}

export function LookUpPage() {
  const [address, change] = useAddressFilters();
  // The address only mirrors the field. It changes too late to drive it without dropping keys.
  const [q, setQ] = useState(address.q ?? '');
  const kinds = useAvailableKinds(q);
  const kind = kinds.find(({ value }) => value === address.in) ?? kinds[0];
  const search = useDebouncedCallback((typed) => {
    setQ(typed);
    change({ q: typed, in: address.in });
  }, TYPING_PAUSE_MS);

  return (
    <Page title="Look up">
      <Heading
        title="Look up"
        subtitle="Any person, listing, trip or ticket. Ctrl+K or ⌘K brings you here."
      />
      <Group gap="sm">
        <SegmentedControl
          aria-label="What to look up"
          size="md"
          data={KINDS.map((option) => ({ ...option, disabled: !kinds.includes(option) }))}
          value={kind.value}
          onChange={(value) => change({ q, in: value })}
        />
        <TextInput
          type="search"
          aria-label="Search"
          placeholder={`Search by ${kind.by}, or paste a link`}
          leftSection={<IconSearch size={18} />}
          flex={1}
          autoFocus
          defaultValue={q}
          onChange={({ target }) => search(target.value)}
        />
      </Group>
      <Panel flush>
        <Results kind={kind} q={q.trim()} />
      </Panel>
    </Page>
  );
}
