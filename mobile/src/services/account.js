import { changeProfile, closeSession, exchangeGoogleToken } from '../api/account';
import { uploadPhoto } from '../api/photos';
import { endSession, startSession, updateViewer } from '../stores/session';
import { askGoogleForIdToken } from './googleSignIn';
import { pickPhotos } from './pickPhotos';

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

export async function chooseProfilePhoto() {
  const [picked] = await pickPhotos({ cameraType: 'front' });
  if (picked) await saveProfile({ photoId: (await uploadPhoto(picked.uri, 'avatar')).id });
}
