import { livePages, post } from './client';

export const billsQuery = livePages('/bills');

export const decideBill = (bookingId, decision) => post(`/bills/${bookingId}/decide`, decision);
