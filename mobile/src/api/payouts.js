import { asViewer, fetchBytes } from './client';

export const fetchPayouts = (query) => asViewer.get('/payouts', query);
export const fetchPayoutTotal = (filter) => asViewer.get('/payouts/total', filter);
export const fetchMonthTotals = (query) => asViewer.get('/payouts/months', query);
export const fetchTrailerTotals = (query) => asViewer.get('/payouts/trailers', query);

export const fetchStatement = (year) => fetchBytes('/payouts/statement', { year });

export const fetchPayoutAccount = () => asViewer.get('/payout-account');
export const savePayoutAccount = (account) => asViewer.put('/payout-account', account);
