import { addMonths, daysBetween } from '../dates/index.js';
import { formatCount, formatFullDay } from '../format/index.js';
import { dayField } from '../input/index.js';

const RENEWAL_WINDOW_DAYS = 180;

/** A reminder starts `noticeDays` before its date. `intervalMonths` is the suggested next date. */
export const REMINDER_KINDS = {
  registration: { task: 'Renew the registration', noticeDays: 30, intervalMonths: 12 },
  tires: { task: 'Check the tires', noticeDays: 14, intervalMonths: 6 },
  bearings: { task: 'Service the bearings', noticeDays: 14, intervalMonths: 12 },
};
export const REMINDER_KIND_IDS = Object.keys(REMINDER_KINDS);

export const SERVICE_KIND_NAMES = {
  registration: 'Registration',
  tires: 'Tires',
  bearings: 'Bearings',
  brakes: 'Brakes',
  lights: 'Lights',
  repair: 'Repair',
  other: 'Other',
};
export const SERVICE_KIND_IDS = Object.keys(SERVICE_KIND_NAMES);

/** Those of `checks` that an inspection, or an addendum to it, marks as a problem. */
export function listFailedChecks({ checklist, addenda }, checks) {
  const checklists = [checklist, ...addenda.map((addendum) => addendum.checklist)];
  return checks.filter(({ id }) => checklists.some((results) => results[id] === false));
}

export const describeFailedCheck = ({ label }) => `Failed check: “${label}”`;

/** The kind of service that an inspection's failed checklist item calls for. */
export const getServiceKindForCheck = (checkId) =>
  SERVICE_KIND_IDS.includes(checkId) ? checkId : 'repair';

/** When a service done on `doneOn` is due again, or null for a kind without reminders. */
export function suggestNextDueDay({ kind, doneOn, dueOn }) {
  if (!REMINDER_KINDS[kind] || !dayField.safeParse(doneOn).success) return null;
  const { intervalMonths } = REMINDER_KINDS[kind];
  // A renewed registration runs from its old expiry, not from the day it was paid.
  const isRenewal =
    kind === 'registration' && dueOn && Math.abs(daysBetween(doneOn, dueOn)) <= RENEWAL_WINDOW_DAYS;
  return addMonths(isRenewal ? dueOn : doneOn, intervalMonths);
}

/** `{ label, tone }` for a reminder's date. */
export function describeDueDay({ kind, dueOn }, today) {
  const dayCount = daysBetween(today, dueOn);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'bad' };
  if (dayCount === 0) return { label: 'Due today', tone: 'brand' };
  return dayCount <= REMINDER_KINDS[kind].noticeDays
    ? { label: `Due in ${formatCount(dayCount, 'day')}`, tone: 'brand' }
    : { label: `Due ${formatFullDay(dueOn)}`, tone: 'neutral' };
}
