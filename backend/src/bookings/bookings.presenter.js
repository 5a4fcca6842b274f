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
  sharesPickupNotes,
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
  'renterRecordedPickup', 'ownerRecordedPickup', 'returnRecordedAt', 'lossCause',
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

const presentPickupToParty = (booking) => ({
  ...pickupOf(booking),
  ...(!sharesPickupNotes(booking) && { notes: '' }),
});

function presentStep({ event, cause, status, actor, byStaff, reason, at }, viewer) {
  // The blocked person sees an ordinary decline or withdrawal.
  const hidesCause = cause === 'blocked' && viewer === otherParty(actor);
  return { event, cause: hidesCause ? null : cause, status, actor, byStaff, reason, at };
}

function presentTrailerAlert({ status, takedownReason }, { isTrailerOut }) {
  if (takedownReason && (status === 'accepted' || status === 'active')) {
    return { cause: 'taken_down', reason: takedownReason };
  }
  return isTrailerOut ? { cause: 'out' } : null;
}

const presentPickupDenial = ({ pickupDeniedAt, pickupDenialConversationId }, viewer) =>
  pickupDeniedAt && {
    at: pickupDeniedAt,
    conversationId: viewer === 'owner' ? null : pickupDenialConversationId,
  };

// The waiver holds from the moment the trailer is out, whether or not a sweep has stored it.
const applyWaiver = (row, { isTrailerOut }) => ({
  ...row,
  lateFeeWaived: row.lateFeeWaived || isTrailerOut,
});

const presentRival = ({ bookingId, renterName, ...rival }) => ({
  ...rival,
  renterName: publicName(renterName),
});

/** Runs its own queries, so call it after a transaction and not inside one. */
@Injectable()
@Dependencies(Database, AccountsPresenter, PhotoLinks, CLOCK)
export class BookingsPresenter {
  constructor(database, people, photoLinks, clock) {
    Object.assign(this, { db: database.db, people, photoLinks, clock });
  }

  /** The viewer must be a party to each. */
  async many(rows, viewerId) {
    const relatedTo = await loadRelated(this.db, rows, this.clock.now());
    return rows.map((row) => this.#forParty(row, relatedTo(row), roleIn(row, viewerId)));
  }

  async one(row, viewerId) {
    return (await this.many([row], viewerId))[0];
  }

  async forStaff(row) {
    const now = this.clock.now();
    const related = (await loadRelated(this.db, [row], now))(row);
    const booking = applyWaiver(row, related);
    const actions = actionsFor(booking, 'staff', now);
    const canCancel = actions.includes('cancel');
    const operations = await this.db
      .select()
      .from(paymentOperations)
      .where(eq(paymentOperations.bookingId, booking.id))
      .orderBy(paymentOperations.seq);
    return {
      ...this.#forEveryone(booking, related, 'staff'),
      actions,
      acceptObstacle: related.acceptObstacle,
      renter: this.people.account(related.renter),
      owner: this.people.account(related.owner),
      pickup: pickupOf(booking),
      payment: paymentOf(booking, { withCard: true }),
      refundableCents: refundableCents(booking),
      cancellations: {
        renter: canCancel ? cancellationTerms(booking, 'renter', now) : null,
        owner: canCancel && booking.acceptedAt ? cancellationTerms(booking, 'owner', now) : null,
      },
      payouts: related.payouts.map(presentPayout),
      operations: operations.map(presentOperation),
    };
  }

  #forParty(row, related, role) {
    const now = this.clock.now();
    const booking = applyWaiver(row, related);
    const actions = actionsFor(booking, role, now, related.acceptObstacle);
    const other = related[otherParty(role)];
    const isOwner = role === 'owner';
    return {
      ...this.#forEveryone(booking, related, role),
      role,
      actions,
      acceptObstacle: isOwner ? related.acceptObstacle : null,
      otherPerson: {
        ...this.people.person(other),
        phone: sharesContacts(booking) ? other.phone : null,
      },
      pickup:
        sharesContacts(booking) && !related.owner.deletedAt ? presentPickupToParty(booking) : null,
      payment: paymentOf(booking, { withCard: !isOwner }),
      cancellation: actions.includes('cancel') ? cancellationTerms(booking, role, now) : null,
      payouts: isOwner ? related.payouts.map(presentPayout) : [],
      rivals: isOwner ? related.rivals.map(presentRival) : [],
    };
  }

  #forEveryone(booking, related, viewer) {
    const { history } = related;
    return {
      ...Object.fromEntries(OPEN_COLUMNS.map((column) => [column, booking[column]])),
      photo: this.photoLinks.public(booking.coverPhotoId),
      freeCancelUntil: freeCancelUntil(booking.startsAt),
      overdue: isOverdue(booking, this.clock.now()),
      lateFeeWaived: booking.lateFeeWaived,
      trailerAlert: presentTrailerAlert(booking, related),
      pickupDenial: presentPickupDenial(booking, viewer),
      declineReason: history.find(({ status }) => status === 'declined')?.reason || null,
      history: history.map((step) => presentStep(step, viewer)),
    };
  }
}
