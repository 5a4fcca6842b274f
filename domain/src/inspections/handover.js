import { dayIn } from '../dates/index.js';
import { PARTIES } from '../trips/index.js';

export const INSPECTION_KINDS = ['pickup', 'return'];

export const INSPECTION_NAMES = { pickup: 'Pickup inspection', return: 'Return inspection' };

/** The first four photos of a submission, in order. Any further one is an 'extra'. */
export const SIDES = ['front', 'rear', 'left', 'right'];

export const SIDE_NAMES = {
  front: 'Front',
  rear: 'Rear',
  left: 'Left',
  right: 'Right',
  extra: 'Extra',
};

const OPEN_WHILE = { pickup: 'accepted', return: 'active' };

/** The kind of inspection that a booking in this status waits for, if any. */
export const inspectionDueIn = (status) =>
  INSPECTION_KINDS.find((kind) => OPEN_WHILE[kind] === status);

/** The return opens as soon as the pickup is recorded, and counts once the pickup is confirmed. */
export const isInspectionOpen = (kind, { status, hasPickup }) =>
  inspectionDueIn(status) === kind || (status === OPEN_WHILE.pickup && hasPickup);

/** The one inspection of a kind that isn't set aside, if any. */
export const findCurrentInspection = (inspections, kind) =>
  inspections.find((inspection) => inspection.kind === kind && !inspection.setAsideAt);

/** Which of 'renter' and 'owner' have yet to confirm the current revision. */
export const awaitedParties = (inspection) =>
  PARTIES.filter((party) => !inspection[`${party}ConfirmedAt`]);

export const isAgreed = (inspection) => awaitedParties(inspection).length === 0;

/** The owner's confirmation came from their silence or from an agent. */
export const wasConfirmedForOwner = ({ autoConfirmed, staffConfirmedFor }) =>
  Boolean(autoConfirmed) || staffConfirmedFor.includes('owner');

/** The pickup is open from acceptance, but its day hasn't come where the trailer is. */
export const isBeforePickupDay = ({ status, startDate, timeZone }, now) =>
  status === 'accepted' && dayIn(now, timeZone) < startDate;
