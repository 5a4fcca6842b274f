import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { useState } from 'react';
import { Pending, Screen } from '../../components/layout';
import { TrailerGone } from '../../components/listing/TrailerGone';
import { EmptyState } from '../../components/ui';
import { useBookingAttempt } from '../../hooks/useBookingAttempt';
import { useTrailer, useTrailerCalendar } from '../../hooks/useTrailer';
import { useViewer } from '../../stores/session';
import { EarlierRequest } from './components/EarlierRequest';
import { RequestForm } from './components/RequestForm';

const FRAME = { title: 'Request to book', closes: true };

export function CheckoutScreen({ route, navigation }) {
  const { listingId } = route.params;
  const viewer = useViewer();
  const trailer = useTrailer(listingId);
  const calendar = useTrailerCalendar(listingId);
  const { earlier, send } = useBookingAttempt(listingId);
  const [wantsAnother, setWantsAnother] = useState(false);

  // Checked before the data, which may have been cached before the listing was paused.
  if (trailer.error?.status === 404) return <TrailerGone />;
  const loading = [trailer, calendar, earlier].find(({ data }) => data === undefined);
  if (loading) {
    return (
      <Screen {...FRAME}>
        <Pending query={loading} skeleton={[170, 220, 160]} />
      </Screen>
    );
  }
  if (trailer.data.ownerId === viewer?.id) {
    const openCalendar = () => navigation.replace('ListingCalendar', { listingId });
    return (
      <Screen {...FRAME}>
        <EmptyState
          trailer={trailer.data.type}
          title="This is your own trailer"
          message="To keep it for yourself on some days, block them on its calendar."
          action={{ title: 'Open its calendar', onPress: openCalendar }}
        />
      </Screen>
    );
  }
  if (OPEN_STATUSES.includes(earlier.data?.status) && !wantsAnother) {
    return (
      <EarlierRequest
        frame={FRAME}
        booking={earlier.data}
        onAnother={() => setWantsAnother(true)}
      />
    );
  }
  return <RequestForm frame={FRAME} listing={trailer.data} calendar={calendar.data} send={send} />;
}
