import { summarizeIdentification } from '@towfolk/domain/listings';
import { OwnTrailerHeading } from '../../components/hosting/OwnTrailerHeading';
import { LoadedScreen, PagedList, Screen } from '../../components/layout';
import { OwnListingGone } from '../../components/listing/OwnListingGone';
import {
  Button,
  Column,
  IconDisc,
  IconLine,
  ListRow,
  Notice,
  RowGroup,
  Section,
} from '../../components/ui';
import { useServiceItems } from '../../hooks/useMaintenance';
import { useOwnListing } from '../../hooks/useOwnListing';
import { Reminders } from './components/Reminders';
import { ServiceItemCard } from './components/ServiceItemCard';

const TITLE = 'Upkeep';

export function UpkeepScreen({ route, navigation }) {
  const { listingId } = route.params;
  const listingQuery = useOwnListing(listingId);
  const itemsQuery = useServiceItems(listingId);
  if (listingQuery.error?.status === 404) return <OwnListingGone listingId={listingId} />;

  const openItem = (itemId) => navigation.navigate('ServiceItem', { listingId, itemId });
  const renderHeader = (listing) => (
    <Column gap="xl">
      <Column gap="md">
        <OwnTrailerHeading listing={listing}>
          <IconLine icon="lock-closed-outline">Renters never see the log</IconLine>
        </OwnTrailerHeading>
        <RowGroup>
          <ListRow
            leading={<IconDisc name="barcode" tone="neutral" size={36} />}
            title="Plate, VIN and tires"
            detail={summarizeIdentification(listing)}
            onPress={() => navigation.push('ListingEditor', { listingId, step: 'identification' })}
          />
        </RowGroup>
      </Column>
      <Reminders listing={listing} />
      <Section title="Service log" />
    </Column>
  );
  return (
    <LoadedScreen query={listingQuery} title={TITLE} skeleton={[48, 64, 200, 72]}>
      {(listing) => (
        <Screen
          title={TITLE}
          scroll={false}
          footer={<Button title="Log a service" icon="add" onPress={() => openItem('new')} />}
        >
          <PagedList
            query={itemsQuery}
            header={renderHeader(listing)}
            renderRow={(item) => <ServiceItemCard item={item} onPress={() => openItem(item.id)} />}
            skeleton={[72, 72]}
            empty={
              <Notice
                icon="build-outline"
                title="Nothing logged yet"
                message="Log repairs and their cost to see what this trailer really earns. Costs go into your yearly statement."
              />
            }
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
