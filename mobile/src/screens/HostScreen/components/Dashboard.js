import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList, Screen } from '../../../components/layout';
import { Column, EmptyState, IconButton } from '../../../components/ui';
import { refreshDashboard, useHostList } from '../../../hooks/useHosting';
import { useStyles } from '../HostScreen.styles';
import { useStickyTabs } from '../useStickyTabs';
import { DashboardTabs, ViewChips } from './DashboardTabs';
import { NeedsYou } from './NeedsYou';
import { TodayCard } from './TodayCard';
import { VIEWS } from './views';

/** One list serves every tab, so the overview stays mounted. `viewName` selects its rows. */
export function Dashboard({ summary, viewName }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const context = { summary, weeksAhead, setWeeksAhead };

  const { filterOf, toRows, renderRow, Header, StickyHeader, empty } = VIEWS[viewName];
  const sticky = useStickyTabs({ hasStickyHeader: Boolean(StickyHeader) });
  const query = useHostList(viewName, filterOf?.(context));

  function selectView(view) {
    navigation.setParams({ view });
    sticky.scrollToTabs();
  }

  const listTrailer = () => navigation.navigate('ListingEditor', { listingId: 'new' });
  const tabs = (
    <View onLayout={sticky.measureTabs}>
      <DashboardTabs viewName={viewName} onSelectView={selectView} />
    </View>
  );
  const controls = (
    <>
      <ViewChips viewName={viewName} onSelectView={selectView} />
      {Header && <Header {...context} />}
    </>
  );
  const stickyHeader = StickyHeader && (
    <View onLayout={sticky.measureHeader}>
      <StickyHeader {...context} />
    </View>
  );
  const header = (
    <>
      <Column gap="md" onLayout={sticky.measureOverview}>
        <TodayCard summary={summary} onSelectView={selectView} />
        <NeedsYou />
      </Column>
      <View style={sticky.isStuck && { height: sticky.tabsHeight }}>{!sticky.isStuck && tabs}</View>
      {StickyHeader ? (
        <>
          <Column gap="md" onLayout={sticky.measureControls}>
            {controls}
          </Column>
          <View style={sticky.isHeaderStuck && { height: sticky.headerHeight }}>
            {!sticky.isHeaderStuck && stickyHeader}
          </View>
        </>
      ) : (
        controls
      )}
    </>
  );

  return (
    <Screen
      tabTitle="Hosting"
      scroll={false}
      action={<IconButton kind="primary" icon="add" label="List a trailer" onPress={listTrailer} />}
    >
      <Column grow onLayout={sticky.measureViewport}>
        {sticky.isStuck && (
          <View style={styles.stuckTabs}>
            {tabs}
            {sticky.isHeaderStuck && stickyHeader}
          </View>
        )}
        <PagedList
          {...sticky.listProps}
          query={query}
          refetch={refreshDashboard}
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
      </Column>
    </Screen>
  );
}
