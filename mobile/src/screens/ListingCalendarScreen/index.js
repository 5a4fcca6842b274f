import { LoadedScreen, Screen } from '../../components/layout';
import { TrailerThumb } from '../../components/listing/TrailerThumb';
import { DayBlocker } from '../../components/schedule/DayBlocker';
import { TripRows } from '../../components/schedule/TripRows';
import { Column, IconLine, Row, Section, Text } from '../../components/ui';
import { useLiveSchedule, useOwnListing } from '../../hooks/useOwnListing';

const TITLE = 'Calendar';

export function ListingCalendarScreen({ route }) {
  const { listingId } = route.params;
  const { data: listing } = useOwnListing(listingId);
  const { query, schedule, change, saving } = useLiveSchedule(listingId);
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
              <IconLine
                icon={saving ? 'sync' : 'checkmark-circle'}
                iconColor={saving ? 'muted' : 'good'}
              >
                {saving ? 'Saving…' : 'Tap a day to block or free it'}
              </IconLine>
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
