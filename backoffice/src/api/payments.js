import { livePages, post } from './client';

export const failedPaymentsQuery = livePages('/payments');

export const retryPayment = (id) => post(`/payments/${id}/retry`);
