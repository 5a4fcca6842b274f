// What a trip's notices say about its extras and its delivery.
import { formatBookedExtras } from '@towfolk/domain/extras';
import { formatMoment } from '@towfolk/domain/format';
import { formatDue } from '@towfolk/domain/trips';

/** A sentence with a leading space, or '' for a booking without extras. */
export function formatExtrasNote(booking) {
  const names = formatBookedExtras(booking);
  return names && ` Extras: ${names}.`;
}

/** Likewise. It names only the area, so it is safe before acceptance. */
export const formatDeliveryNote = ({ deliveryArea }) =>
  deliveryArea ? ` You’d deliver it to ${deliveryArea.label}.` : '';

export const buildFailedCollectionNotice = ({ names, trip }) => ({
  kind: 'bill',
  renter: [
    `${names.owner} couldn’t collect the trailer`,
    `${trip}. ${names.owner} can bill late days until you record the return inspection. If the trailer is ready, record it now.`,
  ],
});

/** The reminders that differ for a delivered trip. */
export const DELIVERY_REMINDER_NOTICES = {
  pickupSoon({ booking, names }) {
    const delivery = `${booking.title}, ${formatMoment(booking.startsAt, booking.timeZone)}, at ${booking.deliveryAddress}.`;
    return {
      kind: 'reminder',
      renter: [
        'Your delivery is coming up',
        `${delivery} Clear a level spot, and be there with your ID for the inspection photos.`,
      ],
      owner: [
        `You deliver to ${names.renter} soon`,
        `${delivery} Check the tires and lights.${formatExtrasNote(booking)}`,
      ],
    };
  },
  returnSoon({ booking, names }) {
    const collection = `${booking.title} is due ${formatDue(booking)}, at ${booking.deliveryAddress}.`;
    return {
      kind: 'reminder',
      renter: [
        `${names.owner} collects the trailer soon`,
        `${collection} Have it empty and ready by then, and do the return inspection together.`,
      ],
      owner: ['You collect your trailer soon', `${collection} Do the return inspection together.`],
    };
  },
  overdue({ booking, names }) {
    const due = `${booking.title} was to be collected ${formatDue(booking)}.`;
    return {
      kind: 'reminder',
      renter: [
        `${names.owner} hasn’t collected the trailer`,
        `${due} If it’s ready, tell ${names.owner} and record the return inspection.`,
      ],
      owner: [
        'Your collection is overdue',
        `${due} Record the return inspection when you collect it. If it isn’t ready, report that on the trip.`,
      ],
    };
  },
};
