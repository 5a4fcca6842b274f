import { changeProfile, closeSession, exchangeGoogleToken } from '../api/account';
import { endSession, startSession, updateViewer } from '../stores/session';
import { askGoogleForIdToken } from './googleSignIn';

export async function signIn() {
  const idToken = await askGoogleForIdToken();
  if (idToken) startSession(await exchangeGoogleToken(idToken));
}

export async function signOut() {
  // Without a connection, forgetting the token still signs this phone out.
  await closeSession().catch(() => {});
  endSession();
}

export const saveProfile = async (changes) => updateViewer(await changeProfile(changes));
