import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { BOOKING_STATUSES } from '@towfolk/domain/trips';
import fc from 'fast-check';
import { answerChange, createTripWithChange } from '../support/changes.js';
import { createClient } from '../support/client.js';
import { signInStaff } from '../support/staff.js';
import { acceptedTrip, requestedTrip } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { createConversation, openChat } from './chat.js';
import { Cluster } from './cluster.js';
import { GATEWAY_SCENARIOS } from './gatewayScenarios.js';
import {
  dropConnections,
  GATEWAY_FAULTS,
  withDatabaseOutage,
  withGatewayFault,
  withSmtpOutage,
} from './injection.js';
import { findLeakedSecrets, findViolations } from './invariants.js';
import { anyRound, RandomWorkload } from './randomWorkload.js';
import { createTripsInEveryStatus } from './tripFixtures.js';

jest.setTimeout(180_000);

const QUICK_ROUND_COUNT = 2;
// TEST_SEED selects another random workload.
const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? QUICK_ROUND_COUNT);

const cluster = new Cluster();
let agent;
let conversation;

beforeAll(async () => {
  await cluster.start();
  agent = await signInStaff(cluster);
  await createTripsInEveryStatus(cluster);
  conversation = await createConversation(cluster);
});
afterAll(() => cluster.stop());

const ignoreError = () => {};

async function readLedger({ id }) {
  const entries = await cluster.gateway.readLedger(id);
  return entries.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}

async function findViolationsAfterRecovery() {
  await cluster.runRecovery();
  return findViolations(cluster);
}

// Each kill costs a server's boot, so a quick run alternates between the two kinds.
function listFaultNames(scenarioIndex) {
  if (ROUND_COUNT > QUICK_ROUND_COUNT) return Object.keys(GATEWAY_FAULTS);
  return [scenarioIndex % 2 ? 'SIGKILL after' : 'SIGKILL before', 'a timeout after'];
}

const GATEWAY_CASES = GATEWAY_SCENARIOS.flatMap((scenario, index) =>
  listFaultNames(index).map((faultName) => ({ ...scenario, faultName })),
);

test('the database starts with a trip in every status', async () => {
  const rows = await cluster.queryRows('select distinct status from bookings');
  expect(rows.map(({ status }) => status).sort()).toEqual([...BOOKING_STATUSES].sort());
});

describe.each(GATEWAY_CASES)('$faultName $name', (testCase) => {
  let scenario;
  let chat;

  beforeAll(async () => {
    await cluster.startMissingServers();
    chat = await openChat(cluster, conversation);
    scenario = await testCase.prepare(cluster, agent);
    await withGatewayFault(cluster, testCase, (fault) =>
      waitUntil('the fault has occurred', async () => {
        if (!fault.hasOccurred) await scenario.sendRequest().catch(ignoreError);
        return fault.hasOccurred;
      }),
    );
  });
  afterAll(() => chat.close());

  test('breaks no invariant', async () => {
    expect(await findViolationsAfterRecovery()).toEqual({});
  });

  test('moves the money once when the request is retried', async () => {
    await scenario.sendRequest();
    await cluster.runRecovery();
    expect(await readLedger(scenario.booking)).toEqual(testCase.expectedLedger);
  });

  test('leaves the surviving sockets delivering', async () => {
    await expect(chat.waitForDelivery(await chat.sendMessages())).resolves.toBe(true);
  });
});

describe('an extension racing an overlapping request’s acceptance', () => {
  const runWhileCapturing = async (first, second) => {
    const call = cluster.gateway.suspendNext('capture');
    const firstReply = first.then((reply) => reply);
    const { resume } = await call;
    await second;
    resume();
    await firstReply;
  };

  beforeAll(() => cluster.startMissingServers());

  test.each([
    ['both start together', (extension, request) => Promise.all([extension, request])],
    ['the extension is being captured', runWhileCapturing],
    [
      'the request is being captured',
      (extension, request) => runWhileCapturing(request, extension),
    ],
  ])('captures one and voids the other when %s', async (_name, runRace) => {
    const trip = await createTripWithChange(cluster);
    const { owner, listing, booking } = trip;
    const overlapping = await requestedTrip(cluster, {
      owner,
      listing,
      startDate: booking.endDate,
    });
    await runRace(
      answerChange(trip, 'accept'),
      owner.post(`/bookings/${overlapping.booking.id}/accept`),
    );
    expect(await findViolationsAfterRecovery()).toEqual({});
    const lastMoves = [
      (await readLedger(booking)).at(-1),
      (await readLedger(overlapping.booking)).at(-1),
    ];
    expect([
      ['capture 6900', 'void 20700'],
      ['void 6900', 'capture 20700'],
    ]).toContainEqual(lastMoves);
  });
});

describe('a database outage', () => {
  beforeAll(() => cluster.startMissingServers());

  test('fails the health check until it ends', async () => {
    await withDatabaseOutage(cluster, () => cluster.guest.get('/health').expect(503));
    await cluster.guest.get('/health').expect(200);
  });

  test('during a queued refund stops no server and refunds once', async () => {
    const { renter, booking } = await acceptedTrip(cluster);
    const call = cluster.gateway.suspendNext('refund');
    await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    const { pid, resume } = await call;
    const server = cluster.findServer(pid);
    const logOffset = server.output.length;
    await withDatabaseOutage(cluster, async () => {
      resume();
      await server.waitForOutput(
        /"perform-payment-operation"},"msg":"A job’s result was not saved/,
        logOffset,
      );
    });
    expect(await findViolationsAfterRecovery()).toEqual({});
    expect(await readLedger(booking)).toEqual(['authorize 20700', 'capture 20700', 'refund 20700']);
  });
});

describe('right after the database connections drop', () => {
  let chat;

  beforeAll(async () => {
    await cluster.startMissingServers();
    chat = await openChat(cluster, conversation);
  });
  afterAll(() => chat.close());

  test('a message reaches the sockets on the other server', async () => {
    await dropConnections(cluster);
    await expect(chat.waitForDelivery(await chat.sendMessages())).resolves.toBe(true);
  });

  test('signing out closes the session’s socket on the other server', async () => {
    const { token } = await cluster.signUp();
    const [firstClient, secondClient] = cluster.servers.map(({ url }) => createClient(url, token));
    const socket = await firstClient.connect();
    await dropConnections(cluster);
    await waitUntil(
      'sign-out succeeds',
      async () => (await secondClient.post('/auth/sign-out')).ok,
    );
    await waitUntil('the socket is closed', () => socket.disconnected);
    await expect(firstClient.connect()).rejects.toThrow('signed_out');
  });
});

test('a message reaches the other server although its own died right after the commit', async () => {
  await cluster.startMissingServers();
  const [crashingServer, otherServer] = cluster.servers;
  const { id: conversationId, renter, owner } = conversation;
  const sender = await createClient(crashingServer.url, renter.token).connect();
  const recipient = await createClient(otherServer.url, owner.token).connect();
  const arrival = once(recipient, 'message:new');
  const message = { id: randomUUID(), conversationId, text: 'Hello' };
  await crashingServer.runCommand('crashAfterMessageCommit');
  crashingServer.wasKilled = true;
  sender.emit('message:send', message);
  await crashingServer.exited;
  expect(await arrival).toMatchObject([message]);
  for (const socket of [sender, recipient]) socket.close();
});

test('mail queued during an SMTP outage is delivered after it', async () => {
  const { owner } = await withSmtpOutage(cluster, async () => {
    const trip = await requestedTrip(cluster);
    await waitUntil('a delivery has failed', async () => {
      const failedJobs = await cluster.queryRows(`select from pgboss.job where state = 'retry'`);
      return failedJobs.length > 0;
    });
    return trip;
  });
  expect(await findViolationsAfterRecovery()).toEqual({});
  expect(await cluster.mailTo(owner.email)).not.toEqual([]);
});

describe('a gateway error that quotes the request', () => {
  const scenarios = GATEWAY_SCENARIOS.filter(({ method }) =>
    ['saveCard', 'savePayoutAccount'].includes(method),
  );

  test.each(scenarios)('of $name leaks no number to a log, job or table', async (scenario) => {
    const { sendRequest } = await scenario.prepare(cluster, agent);
    // With SMTP down, mail jobs stay in the queue, where the search finds them.
    const leakedSecrets = await withSmtpOutage(cluster, async () => {
      cluster.gateway.interceptNext(scenario.method, () => Promise.reject(new Error('Rejected')));
      await sendRequest().expect(503);
      const leakedWhilePending = await findLeakedSecrets(cluster);
      expect((await sendRequest()).ok).toBe(true);
      return [...leakedWhilePending, ...(await findLeakedSecrets(cluster))];
    });
    expect(leakedSecrets).toEqual([]);
  });
});

describe('a random fault during concurrent traffic', () => {
  const workload = new RandomWorkload(cluster);
  beforeAll(() => workload.createMarket(agent));
  beforeEach(() => cluster.startMissingServers());

  test.each(fc.sample(anyRound, ROUND_COUNT))(
    'round $#: $faultName breaks no invariant',
    async (round) => {
      await workload.runRound(round);
      expect(await findViolationsAfterRecovery()).toEqual({});
    },
  );
});
