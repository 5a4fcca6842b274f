import ICAL from 'ical.js';
import { applyChange, buildExtension } from './support/changes.js';
import { publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import { bookWithOptions, createOptionsScene, DESTINATION } from './support/tripOptions.js';
import { acceptedTrip, readTrip, requestedTrip } from './support/trips.js';

const api = useTestApi();

function parseEvent(text) {
  const calendar = ICAL.Component.fromString(text);
  const properties = calendar.getFirstSubcomponent('vevent').getAllProperties();
  return {
    method: calendar.getFirstPropertyValue('method'),
    ...Object.fromEntries(properties.map((property) => [property.name, property.getFirstValue()])),
  };
}

/** The events that were mailed to `person`, by sequence. */
async function listMailedEvents(person) {
  return (await api.mailTo(person.email))
    .flatMap(({ attachments }) => attachments)
    .filter(({ contentType }) => contentType === 'text/calendar')
    .map(({ base64 }) => parseEvent(Buffer.from(base64, 'base64').toString()))
    .toSorted((left, right) => left.sequence - right.sequence);
}

const downloadEvent = (person, { id }) => person.get(`/bookings/${id}/calendar-event`);

async function createTripOnListing(listingFields) {
  const owner = await api.signUp();
  return acceptedTrip(api, { owner, listing: await publishListing(owner, listingFields) });
}

test.each(['renter', 'owner'])('an acceptance invites the %s', async (role) => {
  const trip = await acceptedTrip(api);
  const events = await listMailedEvents(trip[role]);
  expect(events).toMatchObject([
    {
      method: 'REQUEST',
      status: 'CONFIRMED',
      organizer: 'mailto:hello@towfolk.test',
      attendee: `mailto:${trip[role].email}`,
      location: '1100 Congress Ave, Austin, TX',
    },
  ]);
  const times = [events[0].dtstart, events[0].dtend].map((time) => time.toJSDate().toISOString());
  expect(times).toEqual([trip.booking.startsAt, trip.booking.dueAt]);
});

test.each(['renter', 'owner'])('an accepted change updates the %s’s event', async (role) => {
  const trip = await acceptedTrip(api);
  const { booking } = await applyChange(trip, await buildExtension(trip));
  const [invitation, update] = await listMailedEvents(trip[role]);
  expect(update).toMatchObject({ uid: invitation.uid, sequence: invitation.sequence + 1 });
  expect(update.dtend.toJSDate().toISOString()).toBe(booking.dueAt);
});

test.each(['renter', 'owner'])('a cancellation cancels the %s’s event', async (role) => {
  const trip = await acceptedTrip(api);
  await trip.owner.post(`/bookings/${trip.booking.id}/cancel`).expect(200);
  const [{ uid, sequence }, cancellation] = await listMailedEvents(trip[role]);
  expect(cancellation).toMatchObject({
    method: 'CANCEL',
    status: 'CANCELLED',
    uid,
    sequence: sequence + 1,
    location: 'Austin, TX',
  });
});

test('a delivered trip’s event is at the renter’s address', async () => {
  const { owner } = await bookWithOptions(await createOptionsScene(api), DESTINATION);
  expect(await listMailedEvents(owner)).toMatchObject([
    { location: '4718 Quillwort Dr, Austin, TX 78726' },
  ]);
});

test('a withdrawn request mails no event', async () => {
  const { renter, owner, booking } = await requestedTrip(api);
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(await listMailedEvents(owner)).toEqual([]);
});

test('the download is the same event as the mailed one', async () => {
  const { renter, booking } = await acceptedTrip(api);
  const [{ uid, sequence }] = await listMailedEvents(renter);
  const { text } = await downloadEvent(renter, booking).expect(200);
  expect(parseEvent(text)).toMatchObject({ method: 'PUBLISH', uid, sequence });
});

test('a request has no download, which would reveal the address', async () => {
  const { renter, booking } = await requestedTrip(api);
  expect((await downloadEvent(renter, booking).expect(409)).body.code).toBe('not_accepted');
});

test('a title with iCalendar syntax stays text', async () => {
  const title = 'Ramp; END:VEVENT, 6\\12';
  const { renter } = await createTripOnListing({ title });
  expect(await listMailedEvents(renter)).toMatchObject([{ summary: `Trailer rental: ${title}` }]);
});

test('an event leaves out the pickup notes', async () => {
  const { renter, booking } = await createTripOnListing({
    pickupNotes: 'The key is under the mat.',
  });
  expect(
    (await downloadEvent(renter, booking).expect(200)).text.replaceAll('\r\n ', ''),
  ).not.toContain('under the mat');
});

test('a trip carries its trailer’s specs', async () => {
  const { renter, booking, listing } = await acceptedTrip(api);
  const { trailer } = await readTrip(renter, booking);
  expect(trailer.capacityLb).toBeGreaterThan(0);
  expect(listing).toMatchObject(trailer);
});
