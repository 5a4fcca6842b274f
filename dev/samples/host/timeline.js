import { addHours } from '@towfolk/domain/dates';
import { getPayoutReleaseTime } from '@towfolk/domain/payouts';
import { CLAIM_HOURS, RESPONSE_HOURS } from '@towfolk/domain/trips';

const USUAL_NOTICE_HOURS = 100;

function afterReturn({ dueAt, lateHours = 0, billAnswer, damage, unreviewed }) {
  const later = (hours, step) => [addHours(dueAt, lateHours + hours), step];
  const ending = later(CLAIM_HOURS + 1, unreviewed ? 'settle' : 'review');
  if (billAnswer) return [later(2, 'sendBill'), later(5, billAnswer), ending];
  if (!damage) return [ending];
  const dispute = [later(3, 'reportDamage'), later(8, 'answerClaim')];
  return damage.decided ? [...dispute, later(30, 'decideClaim'), ending] : dispute;
}

function afterAcceptance(trip, now) {
  const { startsAt, dueAt, lateHours = 0 } = trip;
  if (trip.cancelsLate) return [[addHours(startsAt, -20), 'cancel']];
  if (trip.unconfirmedPickup) return [[Math.min(startsAt, now), 'recordPickup']];
  if (trip.stillOut) return [[startsAt, 'pickUp']];
  return [[startsAt, 'pickUp'], [addHours(dueAt, lateHours), 'bringBack'], ...afterReturn(trip)];
}

function afterRequest(trip, askedAt, now) {
  const { answer = trip.askedHoursAgo ? 'none' : 'accept' } = trip;
  if (answer === 'none') return [[addHours(askedAt, RESPONSE_HOURS), 'settle']];
  const answered = [addHours(askedAt, 2), answer];
  if (answer === 'decline') return [answered];
  const payout = [
    getPayoutReleaseTime(trip.startsAt),
    trip.payoutFails ? 'bouncePayout' : 'settle',
  ];
  return [answered, payout, ...afterAcceptance(trip, now)];
}

/** A trip's story as `[instant, name of a TripPlayer step]`, also the part that lies ahead. */
export function storyOf(trip, now) {
  const askedAt = trip.askedHoursAgo
    ? addHours(now, -trip.askedHoursAgo)
    : addHours(Math.min(trip.startsAt, now), -USUAL_NOTICE_HOURS);
  const chat = trip.chat ? [[addHours(now, -1), 'chat']] : [];
  const extension = trip.asksForExtension ? [[addHours(now, -3), 'proposeExtension']] : [];
  return [[askedAt, 'request'], ...afterRequest(trip, askedAt, now), ...extension, ...chat];
}
