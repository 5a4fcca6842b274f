import { formatMonth } from '@towfolk/domain/format';
import { useState } from 'react';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { PagedList, Screen } from '../../components/layout';
import { Chip, EmptyState, Segments, Text } from '../../components/ui';
import { useBookings } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { choose } from '../../stores/question';
import { useViewer } from '../../stores/session';
import { TripCard } from './components/TripCard';
import { useStyles } from './TripsScreen.styles';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const ROLES = [
  { value: 'both', label: 'All trips', icon: 'albums-outline' },
  { value: 'renter', label: 'Renting', icon: 'car-outline' },
  { value: 'owner', label: 'Hosting', icon: 'key-outline' },
];

function NoTrips({ when, role, navigation }) {
  if (when === 'past') {
    return (
      <EmptyState
        trailer="enclosed"
        title="No past trips yet"
        message="Finished trips stay here, with their receipts and inspection photos."
      />
    );
  }
  return role === 'owner' ? (
    <EmptyState
      trailer="flatbed"
      title="No one has booked yet"
      message="Requests for your trailers show up here and on the Host tab."
      action={{ title: 'Go to Hosting', onPress: () => navigation.navigate('Host') }}
    />
  ) : (
    <EmptyState
      trailer="utility"
      title="Nothing to tow yet"
      message="Request a trailer, and follow the trip here from pickup to return."
      action={{ title: 'Find a trailer', onPress: () => navigation.navigate('Explore') }}
    />
  );
}

/** The list is sorted by `startsAt`, so trips with the same title are adjacent. */
function getGroupTitle(booking, when, now) {
  if (when === 'past') return formatMonth(booking.startDate);
  return new Date(booking.startsAt) <= now ? 'Current' : 'Coming up';
}

function TripList({ navigation }) {
  const styles = useStyles();
  const [when, setWhen] = useState('upcoming');
  const [role, setRole] = useState('both');
  const query = useBookings({ when, role: role === 'both' ? undefined : role });
  const now = useNow();
  const { label } = ROLES.find(({ value }) => value === role);
  const roleFilter = (
    <Chip
      title={label}
      label={`Show: ${label}`}
      selected={role !== 'both'}
      trailingIcon="chevron-down"
      onPress={async () => setRole((await choose({ title: 'Show', options: ROLES })) ?? role)}
    />
  );

  function renderTrip(booking, index) {
    const groupTitle = getGroupTitle(booking, when, now);
    const previousBooking = query.data[index - 1];
    const startsGroup =
      !previousBooking || getGroupTitle(previousBooking, when, now) !== groupTitle;
    return (
      <>
        {startsGroup && (
          <Text variant="section" role="heading" aria-level={2} style={styles.groupHeading}>
            {groupTitle}
          </Text>
        )}
        <TripCard
          booking={booking}
          now={now}
          onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
        />
      </>
    );
  }

  return (
    <Screen tabTitle="Trips" action={roleFilter} scroll={false}>
      <PagedList
        query={query}
        skeleton={[112, 112, 112, 112]}
        header={<Segments options={PERIODS} value={when} onChange={setWhen} />}
        empty={<NoTrips {...{ when, role, navigation }} />}
        renderRow={renderTrip}
      />
    </Screen>
  );
}

export function TripsScreen({ navigation }) {
  const viewer = useViewer();
  if (viewer) return <TripList key={viewer.id} navigation={navigation} />;
  return (
    <Screen tabTitle="Trips">
      <SignInInvitation
        illustration="trips"
        title="Every trip in one place"
        message="Sign in to see your requests, pickup addresses, inspections and receipts."
      />
    </Screen>
  );
}
