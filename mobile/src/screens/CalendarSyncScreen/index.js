import { CALENDAR_SYNC_MINUTES, MAX_CALENDAR_IMPORTS } from '@towfolk/domain/calendars';
import { OwnTrailerHeading } from '../../components/hosting/OwnTrailerHeading';
import { LoadedScreen, Screen } from '../../components/layout';
import { OwnListingGone } from '../../components/listing/OwnListingGone';
import { Button, IconLine, Section } from '../../components/ui';
import { useCalendarImports } from '../../hooks/useCalendarSync';
import { useOwnListing } from '../../hooks/useOwnListing';
import { FeedCard } from './components/FeedCard';
import { ImportCard } from './components/ImportCard';

const TITLE = 'Calendar sync';

export function CalendarSyncScreen({ route, navigation }) {
  const { listingId } = route.params;
  const { data: listing, error } = useOwnListing(listingId);
  const query = useCalendarImports(listingId);
  if (error?.status === 404) return <OwnListingGone listingId={listingId} />;
  return (
    <LoadedScreen query={query} title={TITLE} skeleton={[48, 160, 200]}>
      {({ items: imports }) => (
        <Screen title={TITLE}>
          <OwnTrailerHeading listing={listing}>
            <IconLine icon="sync">Avoid double bookings</IconLine>
          </OwnTrailerHeading>
          <Section
            title="From other sites"
            hint={`Days taken there are blocked here. We check every ${CALENDAR_SYNC_MINUTES} minutes.`}
          >
            {imports.map((calendar) => (
              <ImportCard key={calendar.id} listingId={listingId} calendar={calendar} />
            ))}
            {imports.length < MAX_CALENDAR_IMPORTS ? (
              <Button
                title="Import a calendar"
                icon="add"
                kind={imports.length > 0 ? 'secondary' : 'primary'}
                onPress={() => navigation.navigate('ImportCalendar', { listingId })}
              />
            ) : (
              <IconLine icon="information-circle-outline">{`A trailer can import up to ${MAX_CALENDAR_IMPORTS} calendars.`}</IconLine>
            )}
          </Section>
          <Section
            title="To other sites"
            hint="Paste this link where a site or a calendar app imports a calendar."
          >
            <FeedCard listingId={listingId} />
          </Section>
        </Screen>
      )}
    </LoadedScreen>
  );
}
