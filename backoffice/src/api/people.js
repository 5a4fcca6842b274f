import { livePages, liveQuery, post } from './client';

export const peopleQuery = (filter) => livePages('/people', filter);
export const personQuery = (id) => liveQuery(`/people/${id}`);

export const suspendAccount = (id, why) => post(`/people/${id}/suspend`, why);
export const reinstateAccount = (id, why) => post(`/people/${id}/reinstate`, why);
