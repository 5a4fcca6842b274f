import { summarizeImports } from '@towfolk/domain/calendars';
import { OwnTrailerHeading } from '../../components/hosting/OwnTrailerHeading';
import { LoadedScreen, Screen } from '../../components/layout';
import { OwnListingGone } from '../../components/listing/OwnListingGone';
import { DayBlocker } from '../../components/schedule/DayBlocker';
import { TripRows } from '../../components/schedule/TripRows';
import { IconLine, ListRow, RowGroup, Section } from '../../components/ui';
import { useOnline } from '../../hooks/useOnline';
import { useLiveSchedule, useOwnListing } from '../../hooks/useOwnListing';
import { BlockedRanges } from './components/BlockedRanges';
import { ClashNotices } from './components/ClashNotices';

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

export function ListingCalendarScreen({ route, navigation }) {
  const { listingId } = route.params;
  const { data: listing, error } = useOwnListing(listingId);
  const { query, schedule, change, saving } = useLiveSchedule(listingId);
  if (error?.status === 404) return <OwnListingGone listingId={listingId} />;
  return (
    <LoadedScreen query={query} title={TITLE} skeleton={[48, 44, 360]}>
      {() => (
        <Screen title={TITLE}>
          <OwnTrailerHeading listing={listing}>
            <SaveStatus isSaving={saving} />
          </OwnTrailerHeading>
          <ClashNotices listingId={listingId} schedule={schedule} />
          <DayBlocker
            schedule={schedule}
            onChange={change}
            renderMonthDetails={(month) => <BlockedRanges {...{ listingId, schedule, month }} />}
          />
          <RowGroup>
            <ListRow
              icon="sync-outline"
              title="Calendar sync"
              detail={summarizeImports(schedule.imports)}
              onPress={() => navigation.navigate('CalendarSync', { listingId })}
            />
          </RowGroup>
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
