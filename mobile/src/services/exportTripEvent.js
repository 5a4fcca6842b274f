import { fetchCalendarEvent } from '../api/bookings';
import { exportFile } from './exportFile';

export async function exportTripEvent({ id }) {
  await exportFile({
    name: 'trip.ics',
    mimeType: 'text/calendar',
    bytes: await fetchCalendarEvent(id),
  });
}
