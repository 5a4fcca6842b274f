import { reportFailedCollection } from '../api/bookings';
import { showSuccess } from '../services/toasts';
import { confirm } from '../stores/question';
import { useAction } from './useAction';
import { TRIP_SUBJECTS } from './useBookings';

export function useFailedCollection({ id, otherPerson }) {
  async function confirmAndReport() {
    const isConfirmed = await confirm({
      title: 'Not ready to collect?',
      message: `Report this only if it’s still loaded, in use or out of your reach. We tell ${otherPerson.name}, and it backs up a bill for late days.`,
      confirmLabel: 'Report it',
      cancelLabel: 'Not now',
    });
    return isConfirmed && reportFailedCollection(id);
  }
  return useAction(confirmAndReport, {
    refreshes: TRIP_SUBJECTS,
    onSuccess: (booking) => booking && showSuccess(`We told ${otherPerson.name}`),
  });
}
