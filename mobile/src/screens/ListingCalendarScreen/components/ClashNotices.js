import { findClashingTrips } from '@towfolk/domain/calendars';
import { TripsNotice } from '../../../components/schedule/TripsNotice';

export const ClashNotices = ({ schedule: { imports, trips } }) =>
  imports.map(({ id, name, clashDays }) => (
    <TripsNotice
      key={id}
      tone="bad"
      trips={findClashingTrips(trips, clashDays)}
      title={`Possible double booking with ${name}`}
      message="The Towfolk trip is still booked. Move or cancel the other booking, or message the renter."
    />
  ));
