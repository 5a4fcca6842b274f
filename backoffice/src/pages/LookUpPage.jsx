import { Group, SegmentedControl, Text, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { lookUpField, MAX_MATCHES } from '@towfolk/domain/staff';
import { useState } from 'react';
import { Heading, Page } from '../components/layout';
import { ListingsTable, PeopleTable, TripsTable } from '../components/records/tables';
import { Empty, Panel } from '../components/ui';
import { useAddressFilters } from '../hooks/useAddressFilters';

const TYPING_PAUSE_MS = 250;

// `link` is what the address of one looks like, in the app or here.
const KINDS = [
  {
    value: 'people',
    label: 'People',
    Table: PeopleTable,
    by: 'name, e-mail or phone',
    link: /\/people\//,
  },
  {
    value: 'listings',
    label: 'Listings',
    Table: ListingsTable,
    by: 'title or city',
    link: /\/(trailers|listings)\//,
  },
  {
    value: 'trips',
    label: 'Trips',
    Table: TripsTable,
    by: 'renter or owner',
    link: /\/(trips|disputes)\//,
  },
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

export function LookUpPage() {
  const [address, change] = useAddressFilters();
  const kind = KINDS.find(({ value }) => value === address.in) ?? KINDS[0];
  // The address only mirrors the field. It changes too late to drive it without dropping keys.
  const [q, setQ] = useState(address.q ?? '');
  const search = useDebouncedCallback((typed) => {
    setQ(typed);
    change({ q: typed, in: (KINDS.find(({ link }) => link.test(typed)) ?? kind).value });
  }, TYPING_PAUSE_MS);

  return (
    <Page title="Look up">
      <Heading
        title="Look up"
        subtitle="Any person, listing or trip. Ctrl+K or ⌘K brings you here."
      />
      <Group gap="sm">
        <SegmentedControl
          aria-label="What to look up"
          size="md"
          data={KINDS}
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
