// What Towfolk needs of a payment gateway: npm run test:gateway -- [module] [test numbers]
// It runs on Node's own test runner, so that the module is loaded just as the server loads it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.js';
import {
  loadGateway,
  outcomeSchema,
  refundOutcomeSchema,
} from '../src/payments/gatewayInterface.js';

const standIn = (name) => fileURLToPath(new URL(`../../dev/standIns/${name}`, import.meta.url));
const [ownModule, numbersModule = standIn('testMoney.js')] = process.argv.slice(2);
const { TEST_CARDS, TEST_BANK_ACCOUNTS } = await import(pathToFileURL(numbersModule));

const environment = ownModule ? process.env : { DATABASE_URL: await createThrowawayDatabase() };
const openGateway = () => loadGateway(ownModule ?? standIn('testGateway.js'), environment);
const gateway = await openGateway();
if (!ownModule) after(() => dropDatabase(environment.DATABASE_URL));

const SETTLEMENT_POLL_MS = ownModule ? 10_000 : 0;
const MAX_SETTLEMENT_POLLS = 30;

const [bookingId, userId] = [randomUUID(), randomUUID()];
const buildRequest = (fields) => ({ key: randomUUID(), bookingId, amountCents: 207_00, ...fields });

/** Returns the call's final outcome. A refund that waits for settlement is repeated under its key. */
async function send(method, request) {
  const schema = method === 'refund' ? refundOutcomeSchema : outcomeSchema;
  for (let pollCount = 0; pollCount < MAX_SETTLEMENT_POLLS; pollCount += 1) {
    const outcome = schema.parse(await gateway[method](request));
    if (!outcome.retryLater) return outcome;
    await setTimeout(SETTLEMENT_POLL_MS);
  }
  throw new Error(`The charge had not settled after ${MAX_SETTLEMENT_POLLS} refund attempts`);
}

const findOutcome = async (kind, { key, ref }, client = gateway) =>
  outcomeSchema.nullable().parse(await client.find({ key, kind, ref }));

async function requireRef(method, request) {
  const outcome = await send(method, request);
  assert.ok(outcome.ok, `${method} was refused: ${outcome.reason}`);
  return { ref: outcome.ref };
}

const assertApproved = (method, fields) => requireRef(method, buildRequest(fields));

async function assertRefused(method, fields) {
  assert.ok(!(await send(method, buildRequest(fields))).ok, `${method} should have been refused`);
}

async function createCard(card = TEST_CARDS.good) {
  return { ...(await requireRef('saveCard', { userId, card })), offSession: false };
}

const createHold = async (card) => assertApproved('authorize', await createCard(card));

async function createCharge(card) {
  const hold = await createHold(card);
  await assertApproved('capture', hold);
  return hold;
}

const createPayoutAccount = (account = TEST_BANK_ACCOUNTS.good) =>
  requireRef('savePayoutAccount', { userId: randomUUID(), accountType: 'checking', ...account });

test('a decline is an outcome with a reason, from saveCard or from authorize', async () => {
  const saved = await send('saveCard', { userId, card: TEST_CARDS.declined });
  if (!saved.ok) return;
  const request = buildRequest({ ref: saved.ref, offSession: false });
  const outcome = await send('authorize', request);
  assert.equal(outcome.ok, false);
  assert.deepEqual(await findOutcome('authorize', request), outcome);
});

test('a saved card takes separate holds, also without its holder', async () => {
  const card = await createCard();
  const firstHold = await assertApproved('authorize', card);
  const secondHold = await assertApproved('authorize', { ...card, offSession: true });
  await assertApproved('void', firstHold);
  await assertApproved('capture', secondHold);
});

test('a hold is captured once at most, and then not voided', async () => {
  const charge = await createCharge();
  await assertRefused('capture', charge);
  await assertRefused('void', charge);
});

test('a voided hold is not captured', async () => {
  const hold = await createHold();
  await assertApproved('void', hold);
  await assertRefused('capture', hold);
});

test('refunds name the hold, and add up to no more than its capture', async () => {
  await assertRefused('refund', await createHold());
  const charge = await createCharge();
  await assertApproved('refund', { ...charge, amountCents: 147_00 });
  await assertRefused('refund', { ...charge, amountCents: 60_01 });
  await assertApproved('refund', { ...charge, amountCents: 60_00 });
});

test('a partial refund that is repeated under its key is deducted once', async () => {
  const charge = await createCharge();
  const request = buildRequest({ ...charge, amountCents: 60_00 });
  await send('refund', request);
  await send('refund', request);
  await assertApproved('refund', { ...charge, amountCents: 147_00 });
});

test(
  'a refund that waits for settlement leaves its key unused',
  { skip: !TEST_CARDS.settlesSlowly },
  async () => {
    const request = buildRequest(await createCharge(TEST_CARDS.settlesSlowly));
    assert.equal((await gateway.refund(request)).retryLater, true);
    assert.equal(await findOutcome('refund', request), null);
    await requireRef('refund', request);
  },
);

test(
  'a returned payout is found as a failure',
  { skip: !TEST_BANK_ACCOUNTS.returnsPayout },
  async () => {
    const request = buildRequest(await createPayoutAccount(TEST_BANK_ACCOUNTS.returnsPayout));
    await requireRef('payout', request);
    assert.equal((await findOutcome('payout', request)).ok, false);
  },
);

test('a savings account receives payouts', async () => {
  const savings = { ...TEST_BANK_ACCOUNTS.good, accountType: 'savings' };
  await assertApproved('payout', await createPayoutAccount(savings));
});

test('a key that was never sent is found as null, with or without a ref', async () => {
  assert.equal(await findOutcome('capture', buildRequest(await createHold())), null);
  assert.equal(await findOutcome('authorize', buildRequest({ ref: null })), null);
});

test('refs hold no card or account number', async () => {
  assert.ok(!(await createCard()).ref.includes(TEST_CARDS.good.number));
  assert.ok(!(await createHold()).ref.includes(TEST_CARDS.good.number));
  assert.ok(!(await createPayoutAccount()).ref.includes(TEST_BANK_ACCOUNTS.good.accountNumber));
});

const TARGET_FACTORIES = {
  authorize: createCard,
  capture: createHold,
  void: createHold,
  refund: createCharge,
  payout: createPayoutAccount,
};

for (const [method, createTarget] of Object.entries(TARGET_FACTORIES)) {
  test(`${method} acts once for a key`, async () => {
    const request = buildRequest(await createTarget());
    // A call that overlaps its duplicate may throw, but may not give another outcome.
    const concurrent = await Promise.allSettled([1, 2, 3].map(() => send(method, request)));
    const outcome = await send(method, request);
    assert.equal(outcome.ok, true);
    for (const { value = outcome } of concurrent) assert.deepEqual(value, outcome);
  });

  test(`another server finds the outcome of ${method} at once`, async () => {
    const otherClient = await openGateway();
    const request = buildRequest(await createTarget());
    const outcome = await send(method, request);
    assert.deepEqual(await findOutcome(method, request, otherClient), outcome);
  });
}
