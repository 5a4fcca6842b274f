import { Dependencies, Injectable } from '@nestjs/common';
import { publicName } from '@towfolk/domain/accounts';
import { getVisibleReason, getVisibleRequest } from '@towfolk/domain/chat';
import { getVisibleIdentification } from '@towfolk/domain/listings';
import {
  actionsFor,
  getCancellationTerms,
  getCollectionFailureTime,
  findRenterObstacle,
  freeCancelUntil,
  getSlotTimes,
  isOverdue,
  otherParty,
  getRefundableCents,
  sharesContacts,
} from '@towfolk/domain/trips';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { CLOCK } from '../config/parts.js';
import { presentOperation } from '../payments/payments.presenter.js';
import { PhotoLinks } from '../photos/photoLinks.js';
import { presentBookingChanges } from './bookingChanges.presenter.js';
import { presentBookingMoney } from './bookingMoney.presenter.js';
import { presentAccess, presentBillSummary } from './bookingOptions.presenter.js';
import { presentPlaceToParty, presentPlaceToStaff } from './bookingPlace.presenter.js';

// prettier-ignore
const OPEN_COLUMNS = [
  'id', 'listingId', 'renterId', 'ownerId', 'conversationId', 'status', 'note', 'towVehicle',
  'title', 'type', 'rules', 'approxCity', 'timeZone', 'isInstant',
  'startDate', 'endDate', 'days', 'coverageTier', 'dayPriceCents', 'subtotalCents',
  'coverageCents', 'serviceFeeCents', 'totalCents', 'payoutCents', 'refundCents', 'balanceDueCents',
  'createdAt', 'respondBy', 'startsAt', 'dueAt', 'claimBy', 'completedAt', 'reviewBy',
  'renterRecordedPickup', 'ownerRecordedPickup', 'returnRecordedAt', 'lossCause', 'keptByRenter',
  'selfService', 'accessCodeOpenedAt', 'autoConfirmAt', 'fees', 'lateDays',
  'taxCents', 'priceTerms',
];

function presentSlotTimes(booking) {
  const times = getSlotTimes(booking);
  return { ...times, handoverTime: times.pickupTime };
}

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
const applyWaiver = ({ booking, isTrailerOut }) => ({
  ...booking,
  lateFeeWaived: booking.lateFeeWaived || isTrailerOut,
});

const presentOverlappingRequest = (rival) => ({
  ...rival,
  renterName: publicName(rival.renterName),
});

/** The record with contact details masked in what the parties typed, as in their conversation. */
function maskRecord(record) {
  const { booking, history } = record;
  const flags = record.threadTrip ?? { requestMasked: true, reasonMasked: true };
  return {
    ...record,
    booking: { ...booking, ...getVisibleRequest(booking, flags) },
    history: history.map((step) => ({ ...step, reason: getVisibleReason(step, flags) })),
  };
}

/** Presents the records that BookingViews loads. */
@Injectable()
@Dependencies(AccountsPresenter, PhotoLinks, CLOCK)
export class BookingsPresenter {
  constructor(people, photoLinks, clock) {
    Object.assign(this, { people, photoLinks, clock });
  }

  presentToStaff(record) {
    const now = this.clock.now();
    const booking = applyWaiver(record);
    const actions = actionsFor(booking, 'staff', now);
    const canCancel = actions.includes('cancel');
    return {
      ...this.#presentShared({ ...record, booking }, 'staff'),
      actions,
      acceptObstacle: record.acceptObstacle,
      renter: this.people.account(record.renter),
      owner: this.people.account(record.owner),
      ...presentPlaceToStaff(booking),
      identification: record.identification,
      refundableCents: getRefundableCents(booking),
      cancellations: {
        renter: canCancel ? getCancellationTerms(booking, 'renter', now) : null,
        owner: canCancel && booking.acceptedAt ? getCancellationTerms(booking, 'owner', now) : null,
      },
      operations: record.operations.map(presentOperation),
    };
  }

  presentToParty(record, role) {
    const now = this.clock.now();
    const booking = applyWaiver(record);
    const actions = actionsFor(booking, role, now, record.acceptObstacle);
    const other = record[otherParty(role)];
    const isOwner = role === 'owner';
    return {
      ...this.#presentShared(maskRecord({ ...record, booking }), role),
      role,
      actions,
      acceptObstacle: isOwner ? record.acceptObstacle : findRenterObstacle(record.acceptObstacle),
      otherPerson: {
        ...this.people.person(other),
        phone: sharesContacts(booking) ? other.phone : null,
      },
      ...presentPlaceToParty(record, role),
      cancellation: actions.includes('cancel') ? getCancellationTerms(booking, role, now) : null,
      identification: getVisibleIdentification(record.identification, booking, now),
      rivals: isOwner ? record.rivals.map(presentOverlappingRequest) : [],
    };
  }

  #presentShared(record, viewer) {
    const { booking, history } = record;
    return {
      ...Object.fromEntries(OPEN_COLUMNS.map((column) => [column, booking[column]])),
      ...presentSlotTimes(booking),
      ...presentBookingMoney(record, viewer),
      ...presentBillSummary(record, viewer, this.clock.now()),
      ...presentBookingChanges(record, viewer, this.clock.now()),
      access: presentAccess(record, viewer, this.clock.now()),
      photo: this.photoLinks.public(booking.coverPhotoId),
      trailer: record.trailer,
      freeCancelUntil: booking.changedLateAt ?? freeCancelUntil(booking.startsAt),
      overdue: isOverdue(booking, this.clock.now()),
      collectionFailedAt: getCollectionFailureTime(booking),
      lateFeeWaived: booking.lateFeeWaived,
      trailerAlert: presentTrailerAlert(booking, record),
      overlappingTripId: viewer === 'renter' ? null : record.overlappingTripId,
      pickupDenial: presentPickupDenial(booking, viewer),
      declineReason: history.find(({ status }) => status === 'declined')?.reason || null,
      history: history.map((step) => presentStep(step, viewer)),
    };
  }
}
