import { randomUUID } from 'node:crypto';
import { openGatewayLedger } from './gatewayLedger.js';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from './testMoney.js';

const DECLINES = {
  [TEST_CARDS.declined.number]: 'Your card was declined.',
  [TEST_CARDS.noFunds.number]: 'Your card has insufficient funds.',
};

// A ref that ends like this fails at its next step, so that no number needs to be kept.
const DOOMED = '_doomed';

const approve = ({ doomed } = {}) => ({
  ok: true,
  ref: `test_${randomUUID()}${doomed ? DOOMED : ''}`,
});
const refuse = (reason) => ({ ok: false, reason });

// Each rule sees the request, and the cents that each kind of call has already moved on its hold.
const RULES = {
  authorize({ card }) {
    if (DECLINES[card.number]) return refuse(DECLINES[card.number]);
    return approve({ doomed: card.number === TEST_CARDS.failsAtCapture.number });
  },
  capture({ ref, amountCents }, moved) {
    if (moved.void || moved.capture) return refuse('The hold is no longer open.');
    if (amountCents > moved.authorize) return refuse('The amount is more than was held.');
    return ref.endsWith(DOOMED) ? refuse('The bank refused the charge.') : approve();
  },
  void(_request, moved) {
    const isOpen = moved.authorize && !moved.void && !moved.capture;
    return isOpen ? approve() : refuse('The hold is no longer open.');
  },
  refund({ amountCents }, moved) {
    const fits = amountCents <= moved.capture - moved.refund;
    return fits ? approve() : refuse('The refund is more than what is left of the charge.');
  },
  payout({ ref }) {
    return ref.endsWith(DOOMED) ? refuse('The bank says that this account is closed.') : approve();
  },
};

/** A payment gateway that moves no money. Servers on one database share its ledger. */
export default async function createTestGateway({ DATABASE_URL }) {
  const ledger = await openGatewayLedger(DATABASE_URL);
  const calls = Object.entries(RULES).map(([kind, rule]) => [
    kind,
    (request) => ledger.enterOnce(kind, request, (moved) => rule(request, moved)),
  ]);
  return {
    ...Object.fromEntries(calls),
    find: ({ key }) => ledger.find(key),
    savePayoutAccount: async ({ accountNumber }) =>
      approve({ doomed: accountNumber === TEST_BANK_ACCOUNTS.failsAtPayout.accountNumber }),

    // Beyond a gateway's interface, for the dev console and tests.
    ledger: ledger.list,
    close: ledger.close,
  };
}
