import { addDays } from '@towfolk/domain/dates';
import { LOWERED_FEE_CENTS } from './actions/bills.js';

const isReturn = ({ kind }) => kind === 'return';

const RETURN_WITHOUT_OWNER = [
  ['record a handover', (target) => isReturn(target) && target.role === 'renter'],
  ['agent confirms a handover', isReturn],
];

/**
 * Leads to states that random steps seldom reach: a failed collection, then three returns whose bills
 * are withdrawn, lowered and left open. A step is an action's name and a condition on its target.
 */
export const REPEATED_BILL_STEPS = [
  [
    'request',
    ({ options, card, stay }, { today }) =>
      options.isDelivered && card === 'good' && stay.endDate <= addDays(today, 2),
  ],
  ['accept'],
  ['agent records a handover'],
  ['wait three days'],
  ['report a failed collection'],
  ['wait three days'],
  ...RETURN_WITHOUT_OWNER,
  ['send a bill'],
  ['withdraw the bill'],
  ['say it isn’t back'],
  ...RETURN_WITHOUT_OWNER,
  ['send a bill', ({ fees }) => fees.length > 0],
  ['dispute the bill'],
  [
    'agent decides the bill',
    ({ lateDays, fees }) => lateDays > 0 && fees[0]?.priceCents === LOWERED_FEE_CENTS,
  ],
  ['say it isn’t back'],
  ['wait three days'],
  ...RETURN_WITHOUT_OWNER,
  ['send a bill'],
];
