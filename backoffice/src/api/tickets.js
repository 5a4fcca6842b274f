import { livePages, liveQuery, post } from './client';

export const ticketsQuery = (filter) => livePages('/tickets', filter);
export const ticketQuery = (id) => liveQuery(`/tickets/${id}`);
export const ticketMessagesQuery = (id) => livePages(`/tickets/${id}/messages`);

export const reachOut = (outreach) => post('/tickets', outreach);
export const answerTicket = (id, reply) => post(`/tickets/${id}/answer`, reply);
export const assignTicket = (id, assignment) => post(`/tickets/${id}/assign`, assignment);
export const closeTicket = (id, closing) => post(`/tickets/${id}/close`, closing);
export const reopenTicket = (id) => post(`/tickets/${id}/reopen`);
