import { post } from './client';

export const requestCode = (request) => post('/auth/code', request);
export const signIn = (entry) => post('/auth/sign-in', entry);
export const signOut = () => post('/auth/sign-out');
