import { randomUUID } from 'node:crypto';
import { renderTrailerPicture } from '../../dev/samples/pictures/index.js';
import { callsTo } from './calls.js';

const VIEW_COUNT = 5;
const pictureByView = [];

export function trailerPicture(index = 0) {
  const view = index % VIEW_COUNT;
  return (pictureByView[view] ??= renderTrailerPicture({ type: 'utility', seed: 1, view }));
}

/** Signs in through the API. The result makes calls as that person, and opens the app as them. */
export async function signIn(servers, account) {
  const { idToken } = await callsTo(servers.consoleUrl).post('/id-token', account);
  const { token, user } = await callsTo(servers.apiUrl).post('/auth/google', { idToken });
  const calls = callsTo(servers.apiUrl, token);

  async function uploadPhoto(purpose, view) {
    const form = new FormData();
    form.set('purpose', purpose);
    form.set('file', new Blob([await trailerPicture(view)]), 'photo.jpg');
    return (await calls.post('/photos', form)).id;
  }

  const uploadPhotos = (purpose, count = 1) =>
    Promise.all(Array.from({ length: count }, (_, view) => uploadPhoto(purpose, view)));
  return { ...account, id: user.id, token, ...calls, uploadPhotos };
}

/** A new person with a complete profile. Verifying approves every pending ID. */
export async function signUp(servers, { name = 'Sam Rivera', verified = true } = {}) {
  const email = `${randomUUID()}@towfolk.test`;
  const person = await signIn(servers, { sub: email, email, name });
  await person.patch('/me', { phone: '(512) 555-0142' });
  if (verified) {
    const [frontPhotoId, selfiePhotoId] = await person.uploadPhotos('id', 2);
    await person.post('/verification', { frontPhotoId, selfiePhotoId });
    await callsTo(servers.consoleUrl).post('/approve-ids');
  }
  return person;
}
