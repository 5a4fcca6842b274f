import { changeProfile, closeAccount, exchangeGoogleToken } from '../api/account';
import { uploadPhoto } from '../api/photos';
import { discardMessageDraftsOf } from '../stores/messageDrafts';
import { endSession, startSession, updateViewer, useSession } from '../stores/session';
import { closeWhenPossible } from './endedSessions';
import { askGoogleForIdToken } from './googleSignIn';
import { discardInspectionDraftsOf } from './inspectionDrafts';
import { discardDraftsOf } from './listingDrafts';
import { discardAllOf } from './outbox';
import { pickPhotos } from './pickPhotos';

export async function signIn() {
  const idToken = await askGoogleForIdToken();
  if (idToken) startSession(await exchangeGoogleToken(idToken));
}

export async function signOut() {
  const { token } = useSession.getState();
  endSession();
  await closeWhenPossible(token);
}

export async function deleteAccount(userId) {
  await closeAccount();
  endSession();
  await Promise.all([
    discardAllOf(userId),
    discardDraftsOf(userId),
    discardInspectionDraftsOf(userId),
    discardMessageDraftsOf(userId),
  ]);
}

export const saveProfile = async (changes) => updateViewer(await changeProfile(changes));

export async function chooseProfilePhoto() {
  const [picked] = await pickPhotos({ cameraType: 'front' });
  if (picked) await saveProfile({ photoId: (await uploadPhoto(picked.uri, 'avatar')).id });
}
