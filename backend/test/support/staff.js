import { eq } from 'drizzle-orm';
import { DEV_STAFF_EMAILS } from '../../../dev/logins.js';
import { idChecks } from '../../src/database/schema/verification.js';

export const [AGENT, LEAD] = DEV_STAFF_EMAILS;

/** Asks for a sign-in code, and reads it from the mail. */
export async function mailedCode(api, email) {
  await api.guest.post('/staff/auth/code', { email }).expect(204);
  return (await api.mailTo(email)).at(-1).subject.match(/\d+/)[0];
}

/** Calls the API as an agent, who signed in by a mailed code. */
export async function signInStaff(api, email = AGENT) {
  const code = await mailedCode(api, email);
  const { body } = await api.guest.post('/staff/auth/sign-in', { email, code }).expect(200);
  const client = api.clientFor(body.token);
  const audited = async (filter) =>
    (await client.get('/staff/audit', filter).expect(200)).body.items
      .map(({ action }) => action)
      .reverse();
  return { email, ...client, audited };
}

/** Two agents, who are signed in before a file's first test. */
export function useAgents(api) {
  const [agent, lead] = [{}, {}];
  beforeAll(async () => {
    Object.assign(agent, await signInStaff(api, AGENT));
    Object.assign(lead, await signInStaff(api, LEAD));
  });
  return { agent, lead };
}

export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status).sort();

/** Sends in an ID for an unverified person, and gives the id of its check in the queue. */
export async function submitId(api, person, checkout) {
  const [frontPhotoId, selfiePhotoId] = await person.uploadPhotos('id', 2);
  await person.post('/verification', { frontPhotoId, selfiePhotoId, checkout }).expect(201);
  const [check] = await api.db
    .select()
    .from(idChecks)
    .where(eq(idChecks.frontPhotoId, frontPhotoId));
  return check.id;
}
