import { formatPhone } from '@towfolk/domain/accounts';
import { drivesToHandover } from '@towfolk/domain/delivery';
import { inspectionDueIn, isBeforePickupDay } from '@towfolk/domain/inspections';
import { formatDestination, isPickupUnderWay } from '@towfolk/domain/trips';
import { addTripToCalendar } from '../../../services/addTripToCalendar';
import { ChangeDatesSheet, ExtendTripSheet } from '../../../components/changes/ChangeSheets';
import { callPhone, openDirections } from '../../../services/outsideApps';
import { showError } from '../../../services/toasts';

/**
 * What the viewer can do on a trip, most urgent first: `{ icon, label, detail?, tileTitle? }`, and
 * either `onPress` or a `Sheet` component that takes `{ booking, open, onClose }`.
 * The first few that have a `tileTitle` are the tiles under the headline; the menu lists them all.
 */
export function listTripActions({ booking, now, navigation }) {
  const { id: bookingId, role, status, conversationId, listingId, otherPerson } = booking;
  const isRenter = role === 'renter';
  const hasHandoverAhead = Boolean(inspectionDueIn(status));
  const isHandoverNear = hasHandoverAhead && !isBeforePickupDay(booking, now);
  return [
    drivesToHandover(booking) &&
      hasHandoverAhead &&
      booking.pickup && {
        icon: 'navigate-outline',
        label: 'Directions',
        tileTitle: 'Directions',
        onPress: () => openDirections(formatDestination(booking)),
      },
    {
      icon: 'chatbubble-outline',
      label: 'Message',
      tileTitle: 'Message',
      onPress: () => navigation.navigate('Conversation', { conversationId }),
    },
    booking.canChange && {
      icon: 'time-outline',
      label: 'Extend this trip',
      tileTitle: 'Extend',
      Sheet: ExtendTripSheet,
    },
    booking.canMovePickup && {
      icon: 'swap-horizontal-outline',
      label: 'Change dates or times',
      Sheet: ChangeDatesSheet,
    },
    // A pickup that was recorded offline, or awaits the host, leaves the status at 'accepted'.
    isRenter &&
      hasHandoverAhead && {
        icon: 'warning-outline',
        label: 'Trouble on the road',
        tileTitle:
          (status === 'active' || isPickupUnderWay(booking) || now >= new Date(booking.startsAt)) &&
          'Trouble',
        onPress: () => navigation.navigate('Trouble', { bookingId }),
      },
    otherPerson.phone && {
      icon: 'call-outline',
      label: `Call ${otherPerson.name}`,
      detail: formatPhone(otherPerson.phone),
      tileTitle: (isHandoverNear || !isRenter) && 'Call',
      onPress: () => callPhone(otherPerson.phone),
    },
    hasHandoverAhead && {
      icon: 'calendar-outline',
      label: 'Add to calendar',
      tileTitle: status === 'accepted' && 'Calendar',
      onPress: () => addTripToCalendar(booking).catch(showError),
    },
    {
      icon: 'eye-outline',
      label: 'View the listing',
      tileTitle: 'Listing',
      onPress: () => navigation.navigate('Trailer', { listingId }),
    },
    {
      icon: 'help-buoy-outline',
      label: 'Get help with this trip',
      detail: 'People answer seven days a week.',
      tileTitle: 'Help',
      onPress: () => navigation.navigate('ContactSupport', { bookingId }),
    },
    {
      icon: 'arrow-undo-outline',
      label: 'How refunds work',
      onPress: () => navigation.navigate('HelpArticle', { slug: 'cancellations-and-refunds' }),
    },
  ].filter(Boolean);
}
