import { findClashingTrips } from '@towfolk/domain/calendars';
import { formatDayRange } from '@towfolk/domain/format';
import { occupiedDays } from '@towfolk/domain/trips';
import { TripsNotice } from '../../../components/schedule/TripsNotice';
import { Button } from '../../../components/ui';
import { useClashDismissal } from '../../../hooks/useCalendarSync';
import { confirm } from '../../../stores/question';

function DismissButton({ listingId, calendar: { id, name }, trip }) {
  const dismissal = useClashDismissal(listingId, id, occupiedDays(trip));
  const dates = formatDayRange(trip.startDate, trip.endDate);

  async function confirmDismissal() {
    const isConfirmed = await confirm({
      title: 'Is it the same trip?',
      message: `Look at ${dates} on ${name}. If it only shows this Towfolk trip, there is no double booking.`,
      confirmLabel: 'It’s the same trip',
    });
    if (isConfirmed) await dismissal.run();
  }

  return (
    <Button
      kind="secondary"
      compact
      title={`${dates} isn’t double booked`}
      busy={dismissal.busy}
      onPress={confirmDismissal}
    />
  );
}

export const ClashNotices = ({ listingId, schedule }) =>
  schedule.imports.map((calendar) => {
    const trips = findClashingTrips(schedule.trips, calendar.clashDays);
    return (
      <TripsNotice
        key={calendar.id}
        tone="bad"
        trips={trips}
        title={`Possible double booking with ${calendar.name}`}
        message="The Towfolk trip is still booked. Move or cancel the other booking, or message the renter."
      >
        {trips.map((trip) => (
          <DismissButton key={trip.id} {...{ listingId, calendar, trip }} />
        ))}
      </TripsNotice>
    );
  });
