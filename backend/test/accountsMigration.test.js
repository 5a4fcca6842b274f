import { createHash, randomUUID } from 'node:crypto';
import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { signInStaff } from './support/staff.js';

const REASON = 'Threatened a host.';
const REPORT_ID = randomUUID();

/** The rows that version 1.0.0 left when a suspended person deleted their account. */
function buildDeletedAccountSql(googleSub) {
  const id = randomUUID();
  const hash = createHash('sha256').update(googleSub).digest('hex');
  return `
    insert into public.users (id, google_sub, name, suspended_at, deleted_at, created_at)
    values ('${id}', 'suspended:${hash}', '', '2027-01-02', '2027-01-03', '2027-01-01');
    insert into public.audit_entries (staff_email, action, note, user_id, created_at)
    values ('agent@towfolk.test', 'account_suspended', '${REASON}', '${id}', '2027-01-02');`;
}

const api = useRelease1Api({
  extraSql: `
    ${buildDeletedAccountSql('returns-after-upgrade')}
    ${buildDeletedAccountSql('returned-before-upgrade')}
    insert into public.users (google_sub, name, suspended_at, created_at)
    values ('returned-before-upgrade', 'Rex Dunmore', '2027-01-02', '2027-01-04');
    insert into public.reports (id, reporter_id, subject_id, reason, details, created_at)
    values ('${REPORT_ID}', '${RELEASE_1.people.host}', '${RELEASE_1.people.applicant}', 'scam', '', '2027-01-04');`,
});

test.each(['returns-after-upgrade', 'returned-before-upgrade'])(
  'the suspension of the account %s has its reason',
  async (sub) => {
    const idToken = await api.issuer.issueIdToken({ sub, name: 'Rex', email: 'rex@towfolk.test' });
    const { user } = (await api.guest.post('/auth/google', { idToken }).expect(200)).body;
    expect(user).toMatchObject({ suspended: true, suspensionReason: REASON });
  },
);

test('a report filed under 1.0.0 gets its snapshot when its subject deletes the account', async () => {
  const subject = await signInRelease1User(api, 'applicant');
  await subject.delete('/me').expect(204);
  const agent = await signInStaff(api);
  expect((await agent.get(`/staff/reports/${REPORT_ID}`)).body.snapshot.name).toBe(subject.name);
});
