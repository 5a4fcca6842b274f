import { asViewer } from './client';

export const openAccessCode = (bookingId) => asViewer.post(`/bookings/${bookingId}/access-code`);
