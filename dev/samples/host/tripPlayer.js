import { randomUUID } from 'node:crypto';
import { BillDisputes } from '@towfolk/backend/bills/billDisputes.js';
import { BillPayments } from '@towfolk/backend/bills/billPayments.js';
import { BillSending } from '@towfolk/backend/bills/billSending.js';
import { Acceptances } from '@towfolk/backend/bookings/acceptances.js';
import { BookingRequests } from '@towfolk/backend/bookings/bookingRequests.js';
import { BookingViews } from '@towfolk/backend/bookings/bookingViews.js';
import { Cancellations } from '@towfolk/backend/bookings/cancellations.js';
import { ChangeProposals } from '@towfolk/backend/changes/changeProposals.js';
import { ChangeQuotes } from '@towfolk/backend/changes/changeQuotes.js';
import { MessageSending } from '@towfolk/backend/chat/messageSending.js';
import { ReadMarks } from '@towfolk/backend/chat/readMarks.js';
import { ClaimDecisions } from '@towfolk/backend/claims/claimDecisions.js';
import { ClaimReports } from '@towfolk/backend/claims/claimReports.js';
import { Database } from '@towfolk/backend/database/database.js';
import { users } from '@towfolk/backend/database/schema/accounts.js';
import { InspectionConfirmations } from '@towfolk/backend/inspections/inspectionConfirmations.js';
import { InspectionSubmissions } from '@towfolk/backend/inspections/inspectionSubmissions.js';
import { Quotes } from '@towfolk/backend/listings/quotes.js';
import { ReviewWriting } from '@towfolk/backend/reviews/reviewWriting.js';
import { listChecklistItems, SIDES } from '@towfolk/domain/inspections';
import { bookingRequestSchema } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { settle } from '../../api/settle.js';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from '../../standIns/testMoney.js';
import { OWNER_REVIEWS, RENTER_REVIEWS } from './plan.js';

/** Plays one trip's steps through the real services, so that its history obeys the real rules. */
export class TripPlayer {
  id = randomUUID();

  constructor({ app, paymentGateway, sampler }, trip) {
    Object.assign(this, { app, paymentGateway, sampler, trip, database: app.get(Database) });
  }

  async request() {
    const { listing, renter, coverageTier = 'standard', extraIds = [] } = this.trip;
    const { totalCents } = await this.app
      .get(Quotes)
      .price(this.database.db, listing, { ...this.trip, coverageTier, extraIds });
    const terms = { id: this.id, listingId: listing.id, coverageTier, totalCents };
    const request = bookingRequestSchema.parse({
      ...this.trip,
      ...terms,
      card: TEST_CARDS.good,
      saveCard: true,
    });
    await this.app.get(BookingRequests).createRequest(renter.id, request);
  }

  accept() {
    return this.app.get(Acceptances).acceptRequest(this.id, this.trip.owner.id);
  }

  decline() {
    const reason = 'Sorry, it’s in the shop for new brakes that week.';
    return this.app.get(Cancellations).declineRequest(this.id, this.trip.owner.id, { reason });
  }

  cancel() {
    const reason = 'The seller backed out.';
    return this.app.get(Cancellations).cancelBooking(this.id, this.trip.renter.id, { reason });
  }

  async proposeExtension() {
    const renterId = this.trip.renter.id;
    const { extensions } = await this.app.get(ChangeQuotes).readOptions(this.id, renterId);
    const [{ endDate, differenceCents }] = extensions;
    const change = { id: randomUUID(), endDate, differenceCents };
    await this.app.get(ChangeProposals).proposeChange(this.id, renterId, change);
  }

  async chat() {
    const { chat, renter, owner } = this.trip;
    const { conversationId } = await this.app.get(BookingViews).readForParty(this.id, renter.id);
    for (const [turn, text] of chat.entries()) {
      const sender = turn % 2 ? owner : renter;
      await this.app.get(ReadMarks).advance(sender.id, { conversationId });
      await this.app.get(MessageSending).send(sender, { id: randomUUID(), conversationId, text });
    }
  }

  recordPickup() {
    return this.#record('pickup');
  }

  async pickUp() {
    await this.#confirm(await this.#record('pickup'));
  }

  async bringBack() {
    await this.#confirm(await this.#record('return'));
  }

  settle() {
    return settle(this.app);
  }

  /** The bank turns this one payout away, and takes the later ones again. */
  async bouncePayout() {
    const { id, payoutAccountId: usual } = this.trip.owner;
    const payInto = (payoutAccountId) =>
      this.database.db.update(users).set({ payoutAccountId }).where(eq(users.id, id));
    await payInto(
      (await this.paymentGateway.savePayoutAccount(TEST_BANK_ACCOUNTS.failsAtPayout)).ref,
    );
    await this.settle();
    await payInto(usual);
  }

  async sendBill() {
    const { owner, listing } = this.trip;
    const photoIds = await this.#photograph(owner, 'claim', ['rear']);
    const fees = [{ id: listing.fees[0].id, photoIds }];
    await this.app.get(BillSending).sendBill(this.id, owner.id, { fees });
  }

  payBill() {
    return this.app.get(BillPayments).payBill(this.id, this.trip.renter.id, {});
  }

  disputeBill() {
    const reason = 'I was late, but I hosed it out. That stain is in my pickup photos.';
    return this.app
      .get(BillDisputes)
      .disputeBill(this.id, this.trip.renter.id, { reason, photoIds: [] });
  }

  async reportDamage() {
    const { owner, damage } = this.trip;
    await this.app.get(ClaimReports).report(this.id, owner.id, {
      photoIds: await this.#photograph(owner, 'claim', ['left'], true),
      text: 'The left side came back dented and scraped. The amount is my shop’s quote.',
      amountCents: damage.amountCents,
    });
  }

  answerClaim() {
    const text = 'I brushed a gate post backing out. The quote seems high for a scrape, though.';
    const answer = {
      text,
      photoIds: [],
      amountCents: Math.round(this.trip.damage.amountCents / 2),
    };
    return this.app.get(ClaimReports).answer(this.id, this.trip.renter.id, answer);
  }

  decideClaim() {
    const reason =
      'The return photos show damage that the pickup photos don’t, and the quote is fair.';
    const decision = { damageCents: this.trip.damage.amountCents, refundCents: 0, reason };
    return this.database.transaction((tx) =>
      this.app.get(ClaimDecisions).decide(tx, this.id, decision),
    );
  }

  async review() {
    const { renter, owner, serial } = this.trip;
    for (const [author, reviews] of [
      [renter, RENTER_REVIEWS],
      [owner, OWNER_REVIEWS],
    ]) {
      const [stars, text] = reviews[serial % reviews.length];
      await this.app.get(ReviewWriting).submit(author.id, { bookingId: this.id, stars, text });
    }
  }

  async #record(kind) {
    const { renter, damage } = this.trip;
    const booking = await this.app.get(BookingViews).readForParty(this.id, renter.id);
    const photoIds = await this.#photograph(
      renter,
      'inspection',
      SIDES,
      Boolean(damage) && kind === 'return',
    );
    const checklist = Object.fromEntries(listChecklistItems(booking).map(({ id }) => [id, true]));
    const photoSources = Object.fromEntries(photoIds.map((id) => [id, 'camera']));
    const submission = {
      bookingId: this.id,
      kind,
      photoIds,
      photoSources,
      checklist,
      confirm: true,
    };
    const submit = (changes) =>
      this.app.get(InspectionSubmissions).submit(renter.id, { ...submission, ...changes });
    const inspection = await submit();
    return damage && kind === 'return'
      ? submit({ notes: 'There’s a new scrape on the left side.', checklist: { body: false } })
      : inspection;
  }

  #confirm({ id, revision }) {
    return this.app.get(InspectionConfirmations).confirm(this.trip.owner.id, id, revision);
  }

  #photograph(author, purpose, sides, isDamaged) {
    const { type, seed } = this.trip.listing;
    const recipes = sides.map((side) => ({
      type,
      seed,
      side,
      damaged: isDamaged && side === 'left',
    }));
    return this.sampler.addPhotos(this.database.db, recipes, {
      ownerId: author.id,
      purpose,
      createdAt: this.trip.startsAt,
    });
  }
}
