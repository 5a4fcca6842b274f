// What Towfolk needs of a payment gateway: npm run test:gateway -- [module] [test numbers]
// It runs on Node's own test runner, so that the module is loaded just as the server loads it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.js';
import { loadGateway, outcomeSchema } from '../src/payments/gatewayInterface.js';

const standIn = (name) => fileURLToPath(new URL(`../../dev/standIns/${name}`, import.meta.url));
const [ownModule, numbersModule = standIn('testMoney.js')] = process.argv.slice(2);
const { TEST_CARDS, TEST_BANK_ACCOUNTS } = await import(pathToFileURL(numbersModule));

const environment = ownModule ? process.env : { DATABASE_URL: await createThrowawayDatabase() };
const openGateway = () => loadGateway(ownModule ?? standIn('testGateway.js'), environment);
const gateway = await openGateway();
if (!ownModule) after(() => dropDatabase(environment.DATABASE_URL));

const bookingId = randomUUID();
const requestOf = (fields) => ({ key: randomUUID(), bookingId, amountCents: 207_00, ...fields });
const send = async (method, request) => outcomeSchema.parse(await gateway[method](request));

async function approves(method, fields) {
  const outcome = await send(method, requestOf(fields));
  assert.ok(outcome.ok, `${method} was refused: ${outcome.reason}`);
  return { ref: outcome.ref };
}

async function refuses(method, fields) {
  assert.ok(!(await send(method, requestOf(fields))).ok, `${method} should have been refused`);
}

const newHold = () => approves('authorize', { card: TEST_CARDS.good });

async function newCharge() {
  const hold = await newHold();
  await approves('capture', hold);
  return hold;
}

async function newPayoutAccount() {
  const outcome = await send('savePayoutAccount', {
    userId: randomUUID(),
    ...TEST_BANK_ACCOUNTS.good,
  });
  assert.ok(outcome.ok, `The account was refused: ${outcome.reason}`);
  return { ref: outcome.ref };
}

test('a decline is an answer with a reason, not an error, and can be found', async () => {
  const request = requestOf({ card: TEST_CARDS.declined });
  const outcome = await send('authorize', request);
  assert.equal(outcome.ok, false);
  assert.deepEqual(await send('find', { key: request.key }), outcome);
});

test('a hold is captured once at most, and then not voided', async () => {
  const charge = await newCharge();
  await refuses('capture', charge);
  await refuses('void', charge);
});

test('a voided hold is not captured', async () => {
  const hold = await newHold();
  await approves('void', hold);
  await refuses('capture', hold);
});

test('refunds name the hold, and add up to no more than its capture', async () => {
  await refuses('refund', await newHold());
  const charge = await newCharge();
  await approves('refund', { ...charge, amountCents: 147_00 });
  await refuses('refund', { ...charge, amountCents: 60_01 });
  await approves('refund', { ...charge, amountCents: 60_00 });
});

test('a partial refund that is repeated under its key is deducted once', async () => {
  const charge = await newCharge();
  const request = requestOf({ ...charge, amountCents: 60_00 });
  await send('refund', request);
  await send('refund', request);
  await approves('refund', { ...charge, amountCents: 147_00 });
});

test('a key that was never sent is found as null', async () => {
  assert.equal(await gateway.find({ key: randomUUID() }), null);
});

test('refs hold no card or account number', async () => {
  assert.ok(!(await newHold()).ref.includes(TEST_CARDS.good.number));
  assert.ok(!(await newPayoutAccount()).ref.includes(TEST_BANK_ACCOUNTS.good.accountNumber));
});

const SUBJECTS = {
  authorize: () => ({ card: TEST_CARDS.good }),
  capture: newHold,
  void: newHold,
  refund: newCharge,
  payout: newPayoutAccount,
};

for (const [method, newSubject] of Object.entries(SUBJECTS)) {
  test(`${method} acts once for a key, and another server finds its outcome`, async () => {
    const request = requestOf(await newSubject());
    // A call that meets its twin in flight may throw, but may not answer differently.
    const racing = await Promise.allSettled([1, 2, 3].map(() => send(method, request)));
    const outcome = await send(method, request);
    assert.equal(outcome.ok, true);
    for (const { value = outcome } of racing) assert.deepEqual(value, outcome);

    const found = await (await openGateway()).find({ key: request.key });
    assert.deepEqual(outcomeSchema.parse(found), outcome);
  });
}
