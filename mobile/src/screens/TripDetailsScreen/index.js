import { LoadedTrip } from '../../components/trips/LoadedTrip';
import { OtherPerson } from '../../components/trips/OtherPerson';
import { Section } from '../../components/ui';
import { PickupPlace } from './components/PickupPlace';
import { TrailerFacts } from './components/TrailerFacts';

export const TripDetailsScreen = () => (
  <LoadedTrip title="Trip details">
    {(booking) => (
      <>
        <TrailerFacts booking={booking} />
        <Section title={booking.role === 'renter' ? 'Your host' : 'Your renter'}>
          <OtherPerson booking={booking} />
        </Section>
        <PickupPlace booking={booking} />
      </>
    )}
  </LoadedTrip>
);
