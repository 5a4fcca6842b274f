// A ledger amount is positive for a debit and negative for a credit.

export const LEDGER_ACCOUNTS = {
  gateway: 'Money at the gateway',
  renter_payable: 'Owed to renters',
  owner_payable: 'Owed to hosts',
  tax_payable: 'Tax collected',
  service_fee_income: 'Service fees',
  coverage_income: 'Coverage income',
  claims_expense: 'Claims paid',
  goodwill_expense: 'Goodwill refunds',
};

/** The events that post a sale or its refund. Damage and goodwill are not sales. */
export const SALE_EVENTS = ['trip', 'change', 'cancellation', 'bill'];

const TOWFOLK_ACCOUNTS_BY_CODE = {
  service_fee: 'service_fee_income',
  coverage: 'coverage_income',
  coverage_recovery: 'claims_expense',
  goodwill: 'goodwill_expense',
};

/** The account that a line item credits. */
export const getLineItemAccount = ({ code, payee }) =>
  payee === 'towfolk' ? TOWFOLK_ACCOUNTS_BY_CODE[code] : `${payee}_payable`;
