import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { refresh } from '../../../api/queryClient';
import { PagedList, Screen } from '../../../components/layout';
import { Chip, EmptyState, IconButton, Row, Segments } from '../../../components/ui';
import { useHostList, useRequestCount } from '../../../hooks/useHosting';
import { EarningsCard } from './EarningsCard';
import { NeedsYou } from './NeedsYou';
import { TABS, VIEWS } from './views';

const TAB_OPTIONS = Object.entries(TABS).map(([value, { label }]) => ({ value, label }));

function ViewChips({ names, value, onChange }) {
  return (
    <Row wrap role="tablist">
      {names.map((name) => (
        <Chip
          key={name}
          role="tab"
          title={VIEWS[name].label}
          selected={name === value}
          aria-selected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </Row>
  );
}

// One list serves every tab, so that the top of the dashboard stays put when the tab changes.
export function Dashboard({ summary }) {
  const navigation = useNavigation();
  const requestCount = useRequestCount();
  const [viewName, setViewName] = useState('fleet');
  const [weeksAhead, setWeeksAhead] = useState(0);
  const context = { summary, weeksAhead, setWeeksAhead };

  const { fetchList, filterOf, toRows, renderRow, Header, empty } = VIEWS[viewName];
  const query = useHostList(viewName, fetchList, filterOf?.(context));
  const tab = Object.keys(TABS).find((name) => TABS[name].views.includes(viewName));
  const { views } = TABS[tab];

  const listTrailer = () => navigation.navigate('ListingEditor', { listingId: 'new' });
  const header = (
    <>
      <EarningsCard summary={summary} />
      <NeedsYou />
      <Segments
        options={TAB_OPTIONS.map((option) => ({
          ...option,
          count: option.value === 'requests' && requestCount,
        }))}
        value={tab}
        onChange={(chosen) => setViewName(TABS[chosen].views[0])}
      />
      {views.length > 1 && <ViewChips names={views} value={viewName} onChange={setViewName} />}
      {Header && <Header {...context} />}
    </>
  );

  return (
    <Screen
      tabTitle="Hosting"
      scroll={false}
      action={<IconButton kind="primary" icon="add" label="List a trailer" onPress={listTrailer} />}
    >
      <PagedList
        query={query}
        refetch={() => refresh('hosting')}
        rows={query.data && toRows ? toRows(query.data) : query.data}
        keyExtractor={(row) => `${viewName}/${row.id ?? row.month}`}
        getItemType={(row) => `${viewName}/${Boolean(row.isHeading)}`}
        renderRow={(row) => renderRow(row, context)}
        header={header}
        skeleton={[170, 170, 170]}
        empty={
          <EmptyState
            {...empty}
            action={empty.offersListing && { title: 'List your trailer', onPress: listTrailer }}
          />
        }
      />
    </Screen>
  );
}
