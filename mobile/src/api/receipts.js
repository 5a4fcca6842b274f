import { asViewer, fetchBytes } from './client';

const getPath = (bookingId) => `/bookings/${bookingId}/receipt`;

export const fetchReceiptPdf = (bookingId) => fetchBytes(getPath(bookingId));
export const fetchReceiptDetails = (bookingId) => asViewer.get(`${getPath(bookingId)}/details`);
export const saveReceiptDetails = (bookingId, details) =>
  asViewer.put(`${getPath(bookingId)}/details`, details);
export const mailReceipt = (bookingId) => asViewer.post(`${getPath(bookingId)}/mail`);
