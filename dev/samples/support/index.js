import { randomUUID } from 'node:crypto';
import { ConversationOpening } from '@towfolk/backend/chat/conversationOpening.js';
import { MessageSending } from '@towfolk/backend/chat/messageSending.js';
import { Reports } from '@towfolk/backend/chat/reports.js';
import { Database } from '@towfolk/backend/database/database.js';
import { users } from '@towfolk/backend/database/schema/accounts.js';
import { bookings } from '@towfolk/backend/database/schema/bookings.js';
import { listings } from '@towfolk/backend/database/schema/listings.js';
import { PhotoLibrary } from '@towfolk/backend/photos/photoLibrary.js';
import { TicketDesk } from '@towfolk/backend/staff/tickets/ticketDesk.js';
import { TicketRequests } from '@towfolk/backend/support/ticketRequests.js';
import { IdChecks } from '@towfolk/backend/verification/idChecks.js';
import { HOUR_MS, addDays, dayIn } from '@towfolk/domain/dates';
import { buildUrgentTicket, ticketRequestSchema } from '@towfolk/domain/support';
import { eq, sql } from 'drizzle-orm';
import { DEV_STAFF_EMAILS } from '../../logins.js';
import { inventPerson, personNamed } from '../people.js';
import { renderIdPicture, renderPortrait } from '../pictures/index.js';
import { APPLICANTS, CASH_OFFER, FLAT_TIRE, QUESTIONS, WORN_TIRES } from './cases.js';

const [AGENT] = DEV_STAFF_EMAILS;

const say = (app, sender, conversationId, text) =>
  app.get(MessageSending).send(sender, { id: randomUUID(), conversationId, text });

async function buildCheckout({ clock, findTrailer }, daysToPickup) {
  const { listingId } = await findTrailer('dump');
  const startDate = addDays(dayIn(clock.now(), 'America/Chicago'), daysToPickup);
  return { listingId, startDate, endDate: addDays(startDate, 2) };
}

async function sendId(context, { name, nameOnId = name, seed, daysToPickup }) {
  const { app, clock, addPerson } = context;
  const { id } = await addPerson({
    ...personNamed(name, seed),
    idStatus: 'none',
    createdAt: clock.now(),
  });
  const store = async (picture) =>
    (await app.get(PhotoLibrary).store(await picture, { ownerId: id, purpose: 'id' })).id;
  await app.get(IdChecks).submit(id, {
    frontPhotoId: await store(renderIdPicture({ name: nameOnId, seed })),
    selfiePhotoId: await store(renderPortrait({ seed })),
    checkout: daysToPickup && (await buildCheckout(context, daysToPickup)),
  });
}

async function ask({ app, addPerson }, { serial, answer, thanks, ...question }) {
  const person = await addPerson(inventPerson(serial));
  const ticket = await app.get(TicketRequests).file(person.id, ticketRequestSchema.parse(question));
  if (answer) await app.get(TicketDesk).answer(AGENT, ticket.id, { text: answer });
  if (!thanks) return;
  await say(app, person, ticket.conversationId, thanks);
  await app.get(TicketDesk).close(AGENT, ticket.id, {});
}

async function reportTrouble({ app, clock }, { kind, text, position }) {
  const [booking] = await app
    .get(Database)
    .db.select()
    .from(bookings)
    .where(eq(bookings.status, 'active'))
    .orderBy(bookings.startsAt)
    .limit(1);
  const request = buildUrgentTicket(booking, {
    kind,
    text,
    position: { ...position, at: clock.now() },
  });
  await app.get(TicketRequests).file(booking.renterId, ticketRequestSchema.parse(request));
}

async function reportOwner({ app, addPerson, findTrailer }, { serial, question, offer, details }) {
  const renter = await addPerson(inventPerson(serial));
  const { listingId, owner } = await findTrailer('enclosed');
  const conversationId = await app.get(ConversationOpening).aboutListing(renter, listingId);
  await say(app, renter, conversationId, question);
  await say(app, owner, conversationId, offer);
  await app
    .get(Reports)
    .file(renter, { personId: owner.id, conversationId, reason: 'off_platform', details });
}

async function reportListing({ app, addPerson, findTrailer }, { serial, details }) {
  const neighbor = await addPerson(inventPerson(serial));
  const { listingId } = await findTrailer('utility');
  await app.get(Reports).file(neighbor, { listingId, reason: 'unsafe', details });
}

const EVENTS = [
  ...APPLICANTS.map((applicant) => ({ ...applicant, play: sendId })),
  ...QUESTIONS.map((question) => ({ ...question, play: ask })),
  { ...FLAT_TIRE, play: reportTrouble },
  { ...CASH_OFFER, play: reportOwner },
  { ...WORN_TIRES, play: reportListing },
].sort((one, other) => other.hoursAgo - one.hoursAgo);

/** A morning's work for an agent, sent in through the real services over the last day. */
export async function addSupportQueues({ app, clock, sampler }) {
  const { db } = app.get(Database);
  const addPerson = (person) => sampler.addPerson(db, person);
  // The northernmost, so that taking it down changes nothing near the dev accounts.
  async function findTrailer(type) {
    const [found] = await db
      .select({ listingId: listings.id, owner: users })
      .from(listings)
      .innerJoin(users, eq(users.id, listings.ownerId))
      .where(eq(listings.type, type))
      .orderBy(sql`lat desc nulls last`)
      .limit(1);
    return found;
  }

  const { offsetMs } = clock;
  for (const event of EVENTS) {
    clock.offsetMs = offsetMs - Math.round(event.hoursAgo * HOUR_MS);
    await event.play({ app, clock, addPerson, findTrailer }, event);
  }
  clock.offsetMs = offsetMs;
}
