import { LoadedScreen, Screen } from '../../components/layout';
import { OwnListingGone } from '../../components/listing/OwnListingGone';
import { TrailerThumb } from '../../components/listing/TrailerThumb';
import { DayBlocker } from '../../components/schedule/DayBlocker';
import { TripRows } from '../../components/schedule/TripRows';
import { Column, IconLine, Row, Section, Text } from '../../components/ui';
import { useOnline } from '../../hooks/useOnline';
import { useLiveSchedule, useOwnListing } from '../../hooks/useOwnListing';

const TITLE = 'Calendar';

function SaveStatus({ isSaving }) {
  const isOnline = useOnline();
  if (!isOnline) return <IconLine icon="cloud-offline-outline">Changes need a connection</IconLine>;
  if (isSaving) return <IconLine icon="sync">Saving…</IconLine>;
  return (
    <IconLine icon="checkmark-circle" iconColor="good">
      Tap a day to block or free it
    </IconLine>
  );
}

export function ListingCalendarScreen({ route }) {
  const { listingId } = route.params;
  const { data: listing, error } = useOwnListing(listingId);
  const { query, schedule, change, saving } = useLiveSchedule(listingId);
  if (error?.status === 404) return <OwnListingGone listingId={listingId} />;
  return (
    <LoadedScreen query={query} title={TITLE} skeleton={[48, 44, 360]}>
      {() => (
        <Screen title={TITLE}>
          <Row gap="md">
            <TrailerThumb
              trailer={{ type: listing?.type, photoUrl: listing?.photos[0]?.thumbUrl }}
            />
            <Column grow gap="xxs">
              <Text variant="strong" numberOfLines={1}>
                {listing?.title || 'Your trailer'}
              </Text>
              <SaveStatus isSaving={saving} />
            </Column>
          </Row>
          <DayBlocker schedule={schedule} onChange={change} />
          {schedule.trips.length > 0 && (
            <Section
              title="Trips and requests"
              hint="A booked day opens its trip, and can’t be freed."
            >
              <TripRows trips={schedule.trips} />
            </Section>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
