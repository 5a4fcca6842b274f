import { asViewer } from './client';

const getBillPath = (bookingId) => `/bookings/${bookingId}/bill`;

export const fetchBill = (bookingId) => asViewer.get(getBillPath(bookingId));
export const sendBill = (bookingId, bill) => asViewer.post(getBillPath(bookingId), bill);
export const payBill = (bookingId, source) =>
  asViewer.post(`${getBillPath(bookingId)}/pay`, source);
export const disputeBill = (bookingId, dispute) =>
  asViewer.post(`${getBillPath(bookingId)}/dispute`, dispute);
export const withdrawBill = (bookingId) => asViewer.post(`${getBillPath(bookingId)}/withdraw`);
