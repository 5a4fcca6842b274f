import { Dependencies, Injectable } from '@nestjs/common';
import { publicName } from '@towfolk/domain/accounts';
import {
  actionsFor,
  cancellationTerms,
  freeCancelUntil,
  isOverdue,
  otherParty,
  refundableCents,
  roleIn,
  sharesContacts,
} from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { paymentOperations } from '../database/schema/payments.js';
import { presentOperation } from '../payments/payments.presenter.js';
import { presentPayout } from '../payouts/payouts.presenter.js';
import { PhotoLinks } from '../photos/photoLinks.js';
import { loadRelated } from './loadRelated.js';

// prettier-ignore
const OPEN_COLUMNS = [
  'id', 'listingId', 'renterId', 'ownerId', 'conversationId', 'status', 'note', 'towVehicle',
  'title', 'type', 'rules', 'approxCity', 'timeZone', 'handoverTime',
  'startDate', 'endDate', 'days', 'coverageTier', 'dayPriceCents', 'subtotalCents',
  'coverageCents', 'serviceFeeCents', 'totalCents', 'payoutCents', 'refundCents', 'balanceDueCents',
  'paymentRef', 'createdAt', 'respondBy', 'startsAt', 'dueAt', 'claimBy', 'completedAt', 'reviewBy',
];

function paymentState({ status, acceptedAt, captureId }) {
  if (acceptedAt) return 'charged';
  if (status !== 'requested') return 'released';
  return captureId ? 'capturing' : 'held';
}

const paymentOf = (booking, { withCard }) => ({
  state: paymentState(booking),
  captureFailed: booking.captureFailed,
  ...(withCard && { cardBrand: booking.cardBrand, cardLast4: booking.cardLast4 }),
});

const pickupOf = ({ address, pickupNotes, lat, lng }) => ({
  address,
  notes: pickupNotes,
  lat,
  lng,
});

const presentStep = ({ status, actor, byStaff, reason, at }) => ({
  status,
  actor,
  byStaff,
  reason,
  at,
});

const presentRival = ({ bookingId, renterName, ...rival }) => ({
  ...rival,
  renterName: publicName(renterName),
});

const cancellationBy = (booking, party, now) =>
  actionsFor(booking, party, now).includes('cancel')
    ? cancellationTerms(booking, party, now)
    : null;

/** Runs its own queries, so call it after a transaction and not inside one. */
@Injectable()
@Dependencies(Database, AccountsPresenter, PhotoLinks, CLOCK)
export class BookingsPresenter {
  constructor(database, people, photoLinks, clock) {
    Object.assign(this, { db: database.db, people, photoLinks, clock });
  }

  /** The viewer must be a party to each. */
  async many(rows, viewerId) {
    const relatedTo = await loadRelated(this.db, rows);
    return rows.map((row) => this.#forParty(row, relatedTo(row), roleIn(row, viewerId)));
  }

  async one(row, viewerId) {
    return (await this.many([row], viewerId))[0];
  }

  async forStaff(booking) {
    const now = this.clock.now();
    const related = (await loadRelated(this.db, [booking]))(booking);
    const operations = await this.db
      .select()
      .from(paymentOperations)
      .where(eq(paymentOperations.bookingId, booking.id))
      .orderBy(paymentOperations.seq);
    return {
      ...this.#forEveryone(booking, related),
      actions: actionsFor(booking, 'staff', now),
      renter: this.people.account(related.renter),
      owner: this.people.account(related.owner),
      pickup: pickupOf(booking),
      payment: paymentOf(booking, { withCard: true }),
      refundableCents: refundableCents(booking),
      cancellations: {
        renter: cancellationBy(booking, 'renter', now),
        owner: cancellationBy(booking, 'owner', now),
      },
      payouts: related.payouts.map(presentPayout),
      operations: operations.map(presentOperation),
    };
  }

  #forParty(booking, related, role) {
    const now = this.clock.now();
    const other = related[otherParty(role)];
    const isOwner = role === 'owner';
    return {
      ...this.#forEveryone(booking, related),
      role,
      actions: actionsFor(booking, role, now),
      otherPerson: {
        ...this.people.person(other),
        phone: sharesContacts(booking) ? other.phone : null,
      },
      pickup: sharesContacts(booking) && !related.owner.deletedAt ? pickupOf(booking) : null,
      payment: paymentOf(booking, { withCard: !isOwner }),
      cancellation: cancellationBy(booking, role, now),
      payouts: isOwner ? related.payouts.map(presentPayout) : [],
      rivals: isOwner ? related.rivals.map(presentRival) : [],
    };
  }

  #forEveryone(booking, { history }) {
    return {
      ...Object.fromEntries(OPEN_COLUMNS.map((column) => [column, booking[column]])),
      photo: this.photoLinks.public(booking.coverPhotoId),
      freeCancelUntil: freeCancelUntil(booking.startsAt),
      overdue: isOverdue(booking, this.clock.now()),
      declineReason: history.find(({ status }) => status === 'declined')?.reason || null,
      history: history.map(presentStep),
    };
  }
}
