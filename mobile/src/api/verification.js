import { asViewer } from './client';

export const submitVerification = (photoIds) => asViewer.post('/verification', photoIds);
