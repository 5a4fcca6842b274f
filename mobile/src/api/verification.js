import { asViewer } from './client';

export const submitVerification = (submission) => asViewer.post('/verification', submission);
export const fetchWaitingCheckout = () => asViewer.get('/verification/checkout');
export const saveWaitingCheckout = (checkout) => asViewer.put('/verification/checkout', checkout);
