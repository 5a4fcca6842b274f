import { openAccessCode } from '../api/accessCodes';
import { confirm } from '../stores/question';
import { useAction } from './useAction';
import { rememberBooking, TRIP_SUBJECTS } from './useBookings';

const WARNING = {
  title: 'Open the access code?',
  message:
    'Once you see it, you can no longer cancel this trip. The code stays on this phone, so it works without signal.',
  confirmLabel: 'Show the code',
  cancelLabel: 'Not yet',
};

/** The action that opens a self-service trip's code, after a warning if that ends cancelling. */
export function useAccessCodeOpening(booking) {
  async function confirmAndOpen() {
    if (booking.actions.includes('cancel') && !(await confirm(WARNING))) return;
    const { accessCode } = await openAccessCode(booking.id);
    // The signal may be gone before the trip is fetched again.
    rememberBooking({
      ...booking,
      actions: booking.actions.filter((action) => action !== 'cancel'),
      access: { ...booking.access, state: 'opened', code: accessCode },
    });
  }
  return useAction(confirmAndOpen, { refreshes: TRIP_SUBJECTS });
}
