import { REPORT_RETENTION_DAYS } from '@towfolk/domain/chat';
import { startConversation } from './support/chat.js';
import { useAgents } from './support/staff.js';
import { pathOf, useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent } = useAgents(api);

const THREAT = 'I know where you live.';

const readReport = async (path) => (await agent.get(path).expect(200)).body;
const listMessages = async (path) => (await agent.get(`${path}/messages`).expect(200)).body.items;

async function fileReport(reporter, subject) {
  const { body } = await reporter.post('/reports', { reason: 'scam', ...subject }).expect(201);
  return `/staff/reports/${body.id}`;
}

async function reportConversation() {
  const { id, renter, owner } = await startConversation(api);
  await renter.say('Is it free on Friday?');
  const [photoId] = await owner.uploadPhotos('chat');
  await owner.say(THREAT, { photoId });
  const path = await fileReport(renter, { personId: owner.id, conversationId: id });
  return { renter, owner, path };
}

async function deleteAccount(person) {
  await person.delete('/me').expect(204);
  await api.waitForJobs();
}

test.each(['owner', 'renter'])(
  'staff read a reported conversation after its %s deletes their account',
  async (party) => {
    const scene = await reportConversation();
    await deleteAccount(scene[party]);

    const messages = await listMessages(scene.path);
    expect(messages.map(({ text }) => text)).toEqual([THREAT, 'Is it free on Friday?']);
    await api.guest.get(pathOf(messages[0].photo.url)).expect(200);
  },
);

test('the reporter cannot read the retained messages', async () => {
  const { renter, owner } = await reportConversation();
  await deleteAccount(owner);
  expect((await renter.history())[0]).toMatchObject({ text: '', photo: null });
});

test('a report keeps the listing as it was reported, through an edit and a deletion', async () => {
  const { renter, owner, listing } = await startConversation(api);
  const path = await fileReport(renter, { listingId: listing.id });
  await owner.patch(`/listings/${listing.id}`, { title: 'A harmless new title' }).expect(200);
  await deleteAccount(owner);

  const { snapshot } = await readReport(path);
  expect(snapshot).toMatchObject({
    name: owner.name,
    listing: { title: listing.title, description: listing.description },
  });
  await api.guest.get(pathOf(snapshot.listing.photos[0].url)).expect(200);
  await api.guest.get(pathOf(listing.photos[0].url)).expect(404);
});

test('the evidence is erased 90 days after the report is closed', async () => {
  const { owner, path } = await reportConversation();
  await agent.post(`${path}/close`, { reason: 'Warned them.' }).expect(204);
  await deleteAccount(owner);

  await api.advanceHours(REPORT_RETENTION_DAYS * 24 - 1);
  const [retained] = await listMessages(path);
  expect(retained.text).toBe(THREAT);

  await api.advanceHours(1);
  expect((await listMessages(path))[0]).toMatchObject({ text: '', photo: null });
  expect((await readReport(path)).snapshot).toBeNull();
  await api.guest.get(pathOf(retained.photo.url)).expect(404);
});

test('a report closed over 90 days ago retains nothing at a deletion', async () => {
  const { owner, path } = await reportConversation();
  await agent.post(`${path}/close`, { reason: 'Warned them.' }).expect(204);
  await api.advanceHours(REPORT_RETENTION_DAYS * 24);
  await deleteAccount(owner);
  expect((await listMessages(path))[0].text).toBe('');
});
