import { maskContacts } from '../masking/index.js';

const CALLED_OFF_STATUSES = ['declined', 'cancelled'];

/** Whether contact details that are written in this conversation now are hidden from its parties. */
export const masksContacts = ({ kind, tripUnderWay }) => kind === 'owner' && !tripUnderWay;

/** Stored text as either party may read it. All that is sent to them is masked here. */
export const getVisibleText = ({ text, masked, contactParts }) =>
  masked && text ? maskContacts(text, contactParts) : text;

/** The free text of a booking's request. `requestMasked` comes from `applyTripChange`. */
export function getVisibleRequest({ note, towVehicle }, { requestMasked: masked }) {
  const name = getVisibleText({ text: towVehicle?.name, masked });
  return {
    note: getVisibleText({ text: note, masked }),
    towVehicle: towVehicle && { ...towVehicle, name },
  };
}

/** The reason of a step in a booking's history. An agent's is never masked. */
export const getVisibleReason = ({ status, reason, byStaff }, { reasonMasked }) =>
  getVisibleText({
    text: reason,
    masked: reasonMasked && !byStaff && CALLED_OFF_STATUSES.includes(status),
  });
