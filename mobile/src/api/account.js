import { asGuest, asViewer, inSession } from './client';

export const exchangeGoogleToken = (idToken) => asGuest.post('/auth/google', { idToken });
export const closeSession = (token) => inSession(token).post('/auth/sign-out');
export const fetchViewer = () => asViewer.get('/me');
export const changeProfile = (changes) => asViewer.patch('/me', changes);
export const fetchClosingPreview = () => asViewer.get('/me/closing');
export const closeAccount = () => asViewer.delete('/me');
