import { randomUUID } from 'node:crypto';
import { openGatewayLedger } from './gatewayLedger.js';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from './testMoney.js';

// A ref ends in the name of its test card or account, so that no number needs to be stored.
const approve = (behavior = 'good') => ({ ok: true, ref: `test_${randomUUID()}_${behavior}` });
const refuse = (reason) => ({ ok: false, reason });
const getBehavior = (ref) => ref.split('_')[2];

const findBehavior = (testNumbers, isMatch) =>
  Object.keys(testNumbers).find((name) => isMatch(testNumbers[name]));

// Version 1.0.0 ended the ref of a hold or an account that fails in this.
const LEGACY_FAILURE = 'doomed';

const DECLINE_REASONS = {
  declined: 'Your card was declined.',
  noFunds: 'Your card has insufficient funds.',
};

// Each rule sees the request, and the cents that each kind of call has already moved on its hold.
const RULES = {
  authorize({ ref, offSession }) {
    const behavior = getBehavior(ref);
    if (behavior === 'declinesOffSession' && offSession) return refuse(DECLINE_REASONS.declined);
    return DECLINE_REASONS[behavior] ? refuse(DECLINE_REASONS[behavior]) : approve(behavior);
  },
  capture({ ref, amountCents }, moved) {
    if (moved.void || moved.capture) return refuse('The hold is no longer open.');
    if (amountCents > moved.authorize) return refuse('The amount is more than was held.');
    const fails = ['failsAtCapture', LEGACY_FAILURE].includes(getBehavior(ref));
    return fails ? refuse('The bank refused the charge.') : approve();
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
    const fails = ['failsAtPayout', LEGACY_FAILURE].includes(getBehavior(ref));
    return fails ? refuse('The bank says that this account is closed.') : approve();
  },
};

/** A payment gateway that moves no money. Servers on one database share its ledger. */
export default async function createTestGateway({ DATABASE_URL }) {
  const ledger = await openGatewayLedger(DATABASE_URL);
  const createMethod = (kind) => (request) =>
    ledger.enterOnce(kind, request, (moved) => RULES[kind](request, moved));

  /** A slow card's charge settles between the first and second attempt at each refund. */
  async function refund(request) {
    const key = `${request.key} deferral`;
    if (getBehavior(request.ref) !== 'settlesSlowly' || (await ledger.find(key))) {
      return createMethod('refund')(request);
    }
    const deferral = { ...refuse('The charge hasn’t settled yet.'), retryLater: true };
    return ledger.enterOnce('refund', { ...request, key }, () => deferral);
  }

  /** A returning account's payout comes back when it is first looked up. */
  async function find({ key, kind, ref }) {
    const outcome = await ledger.find(key);
    const isReturned = outcome && kind === 'payout' && getBehavior(ref) === 'returnsPayout';
    if (!isReturned) return outcome;
    await ledger.enterReturn(key);
    return refuse('The bank returned the payout.');
  }

  return {
    saveCard: async ({ card }) =>
      approve(findBehavior(TEST_CARDS, ({ number }) => number === card.number)),
    authorize: createMethod('authorize'),
    capture: createMethod('capture'),
    void: createMethod('void'),
    refund,
    savePayoutAccount: async ({ accountNumber }) =>
      approve(
        findBehavior(TEST_BANK_ACCOUNTS, (account) => account.accountNumber === accountNumber),
      ),
    payout: createMethod('payout'),
    find,

    // Beyond a gateway's interface, for the dev console and tests.
    ledger: ledger.list,
    close: ledger.close,
  };
}
