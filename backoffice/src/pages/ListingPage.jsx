import { Alert } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { listKeyFacts, listSpecs } from '@towfolk/domain/catalog';
import { describeDelivery } from '@towfolk/domain/delivery';
import { formatExtraList } from '@towfolk/domain/extras';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { describeHandoverHours } from '@towfolk/domain/trips';
import { useParams } from 'react-router';
import { listingQuery } from '../api/listings';
import { Columns, Heading, Loaded, Page } from '../components/layout';
import { ActivityPanel } from '../components/records/ActivityPanel';
import { ListingBadge } from '../components/records/badges';
import { ReportsPanel, SHORT_PAGE } from '../components/records/CasePanels';
import { ImportedCalendarsPanel } from '../components/records/ImportedCalendarsPanel';
import { ListingContent } from '../components/records/ListingContent';
import { MessageButton } from '../components/records/MessageButton';
import { PersonPanel } from '../components/records/PersonPanel';
import { TakedownButton } from '../components/records/sanctions';
import { OWNER_COLUMN, TripsTable } from '../components/records/tables';
import { Cover, describeListing } from '../components/records/trailers';
import { Facts, NoneYet, Panel } from '../components/ui';
import { formatDate, formatRating } from '../utils/format';

const listTerms = (listing) => ({
  'Per day': listing.dayPriceCents && formatPrice(listing.dayPriceCents),
  'Per week': listing.weekPriceCents && formatPrice(listing.weekPriceCents),
  'Per month': listing.monthPriceCents && formatPrice(listing.monthPriceCents),
  'Shortest trip': formatCount(listing.minDays, 'day'),
  'Required coverage': COVERAGE_TIERS[listing.minCoverageTier].name,
  Hours: describeHandoverHours(listing),
  'Instant book': listing.instantBook ? 'On' : 'Off',
  'Self-service': listing.selfService ? 'On' : 'Off',
  Delivery: listing.delivery && describeDelivery(listing.delivery),
  Extras: formatExtraList(listing.extras),
  'Possible fees': listing.fees
    .map(({ name, priceCents }) => `${name}, ${formatPrice(priceCents)}`)
    .join('; '),
});

const listDetails = (listing) => ({
  ...Object.fromEntries(
    [...listKeyFacts(listing), ...listSpecs(listing)].map(({ label, text }) => [label, text]),
  ),
  Plate: listing.plate,
  VIN: listing.vin,
  Tires: listing.tireSize,
  Spare: listing.spareLocation,
  Address: listing.address,
  Rating: formatRating(listing),
  Created: formatDate(listing.createdAt),
});

const About = ({ listing }) => (
  <>
    <PersonPanel title="Host" person={listing.owner}>
      <MessageButton person={listing.owner} />
    </PersonPanel>
    <Panel title="Prices and terms">
      <Facts facts={listTerms(listing)} />
    </Panel>
    <Panel title="Details">
      <Facts facts={listDetails(listing)} />
    </Panel>
    <ImportedCalendarsPanel imports={listing.calendarImports} />
    <ReportsPanel filter={{ listingId: listing.id }} />
    <ActivityPanel filter={{ listingId: listing.id }} />
  </>
);

export function ListingPage() {
  const { id } = useParams();
  const query = useQuery(listingQuery(id));
  return (
    <Page key={id} title={query.data?.title ?? 'Listing'}>
      <Loaded query={query}>
        {(listing) => (
          <>
            <Heading
              picture={<Cover trailer={listing} width={80} />}
              title={listing.title}
              badges={<ListingBadge listing={listing} />}
              subtitle={describeListing(listing)}
            >
              <TakedownButton listingId={id} />
            </Heading>
            {listing.takedownReason && (
              <Alert color="bad" title="This listing is taken down">
                {listing.takedownReason}
              </Alert>
            )}
            <Columns side={<About listing={listing} />}>
              <Panel title="Photos and text">
                <ListingContent listing={listing} />
              </Panel>
              <Panel title="Trips" flush>
                <TripsTable
                  filter={{ ...SHORT_PAGE, listingId: id }}
                  without={OWNER_COLUMN}
                  empty={<NoneYet>None yet.</NoneYet>}
                />
              </Panel>
            </Columns>
          </>
        )}
      </Loaded>
    </Page>
  );
}
