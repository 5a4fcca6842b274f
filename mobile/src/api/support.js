import { asViewer } from './client';

export const openTicket = (ticket) => asViewer.post('/support/tickets', ticket);
