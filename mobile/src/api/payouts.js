import { asViewer } from './client';

export const fetchPayouts = (query) => asViewer.get('/payouts', query);
export const fetchPayoutTotal = (filter) => asViewer.get('/payouts/total', filter);
export const fetchMonthTotals = (query) => asViewer.get('/payouts/months', query);
export const fetchTrailerTotals = (query) => asViewer.get('/payouts/trailers', query);

/** As bytes: reading it as text would drop its byte order mark. */
export const fetchStatement = async (year) =>
  new Uint8Array(
    await asViewer.get('/payouts/statement', { year }, { responseType: 'arraybuffer' }),
  );

export const fetchPayoutAccount = () => asViewer.get('/payout-account');
export const savePayoutAccount = (account) => asViewer.put('/payout-account', account);
