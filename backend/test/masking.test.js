import { once } from 'node:events';
import { allPages, startConversation } from './support/chat.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, acceptTrip, readTrip, requestedTrip, requestTrip } from './support/trips.js';
import { completedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);

const TYPED = 'Call (512) 555-0142, I can pay cash';
const MASKED = 'Call [phone hidden], I can pay cash';

async function readCopies(owner) {
  const notifications = await allPages(owner, '/notifications');
  return {
    thread: (await owner.history()).at(-1).text,
    notification: notifications.find(({ kind }) => kind === 'message').body,
  };
}

test('a number never reaches the thread, the inbox, a notification or a mail', async () => {
  const { renter, owner } = await startConversation(api);
  const sent = await renter.say(TYPED);
  expect(sent).toMatchObject({ text: MASKED, masked: true, paymentReminder: true });
  await api.advanceHours(1);
  expect(await readCopies(owner)).toEqual({ thread: MASKED, notification: MASKED });
  expect((await owner.view()).lastMessage.text).toBe(MASKED);
  expect((await api.mailTo(owner.email))[0].text).toMatch(MASKED);
});

describe('a number split across messages', () => {
  const PARTS = ['Call 512', '555', '4142 tonight'];
  const MASKED_PARTS = ['Call [phone hidden]', '[phone hidden]', '[phone hidden] tonight'];

  async function sendParts() {
    const scene = await startConversation(api);
    const maskEvent = once(scene.owner.socket, 'conversation:masked');
    for (const part of PARTS) await scene.renter.say(part);
    await maskEvent;
    return scene;
  }
  const readParts = async (owner) =>
    (await owner.history())
      .map(({ text }) => text)
      .reverse()
      .slice(0, PARTS.length);

  test('is masked in each of them', async () => {
    expect(await readParts((await sendParts()).owner)).toEqual(MASKED_PARTS);
  });

  test('is in no preview', async () => {
    const { owner } = await sendParts();
    const { items } = (await owner.get('/host/attention').expect(200)).body;
    const previews = [
      items.find(({ preview }) => preview).preview,
      (await owner.view()).lastMessage.text,
      (await readCopies(owner)).notification,
    ];
    expect(MASKED_PARTS).toEqual(expect.arrayContaining(previews));
  });

  test('is restored by acceptance', async () => {
    const { renter, owner, listing } = await sendParts();
    await acceptTrip(owner, await requestTrip(renter, listing));
    expect(await readParts(owner)).toEqual(PARTS);
  });
});

test('acceptance restores the typed text, and tells the apps', async () => {
  const { id, renter, owner, listing } = await startConversation(api);
  await renter.say(TYPED);
  const unmaskEvent = once(owner.socket, 'conversation:unmasked');
  await acceptTrip(owner, await requestTrip(renter, listing));
  expect(await readCopies(owner)).toEqual({ thread: TYPED, notification: TYPED });
  expect(await unmaskEvent).toEqual([{ conversationId: id }]);
});

test('a declined request’s text is masked until the pair’s next acceptance', async () => {
  const request = { note: TYPED, towVehicle: { name: TYPED, towRatingLb: 9000 } };
  const { renter, owner, listing, booking } = await requestedTrip(api, request);
  async function readTexts() {
    const { note, towVehicle, declineReason, history } = await readTrip(renter, booking);
    return [note, towVehicle.name, declineReason, history.at(-1).reason];
  }
  await owner.post(`/bookings/${booking.id}/decline`, { reason: TYPED }).expect(200);
  expect(await readTexts()).toEqual(Array(4).fill(MASKED));
  await acceptTrip(owner, await requestTrip(renter, listing));
  expect(await readTexts()).toEqual(Array(4).fill(TYPED));
});

test('acceptance restores the request’s note in the thread', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await acceptTrip(owner, await requestTrip(renter, listing, { note: TYPED }));
  expect((await owner.history())[1]).toMatchObject({ text: TYPED, masked: false });
});

test('accepting one renter restores nothing for another', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await renter.say(TYPED);
  await acceptTrip(owner, await requestTrip(await api.signUp(), listing));
  expect(await readCopies(owner)).toEqual({ thread: MASKED, notification: MASKED });
});

test('a cancellation masks only what is written after it', async () => {
  const { renter, owner, listing } = await startConversation(api);
  const booking = await requestTrip(renter, listing);
  await renter.say('555-0142');
  await acceptTrip(owner, booking);
  await renter.say('555-0143');
  await owner.post(`/bookings/${booking.id}/cancel`, { refundCents: 20700 }).expect(200);
  await renter.say('555-0144');
  expect((await owner.history()).map(({ text }) => text).reverse()).toEqual([
    expect.stringMatching(/requested.*Jan 15/),
    '555-0142',
    expect.stringMatching(/accepted/),
    '555-0143',
    expect.stringMatching(/cancelled/),
    '[phone hidden]',
  ]);
});

test('masking resumes once the trip is completed', async () => {
  const { renter } = await startConversation(api, await completedTrip(api));
  expect((await renter.say(TYPED)).text).toBe(MASKED);
});

test('a second request that is declined doesn’t undo an accepted trip', async () => {
  const trip = await acceptedTrip(api);
  const { renter, owner, listing } = await startConversation(api, trip);
  const second = await requestTrip(renter, listing, { startDate: '2027-02-01' });
  await owner.post(`/bookings/${second.id}/decline`, {}).expect(200);
  expect((await renter.say('555-0142')).masked).toBe(false);
  expect((await renter.view()).trip.id).toBe(trip.booking.id);
});

test('staff read a reported message as it was typed', async () => {
  const { id: conversationId, renter, owner } = await startConversation(api);
  await renter.say(TYPED);
  const report = { personId: renter.id, conversationId, reason: 'off_platform' };
  const { id } = (await owner.post('/reports', report).expect(201)).body;
  expect(await allPages(agent, `/staff/reports/${id}/messages`)).toMatchObject([
    { text: TYPED, masked: true },
  ]);
});
