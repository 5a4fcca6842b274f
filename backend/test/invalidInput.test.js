import { messageSchema, readMarkSchema } from '@towfolk/domain/chat';
import { BAD_CURSOR_MESSAGE } from '@towfolk/domain/input';
import { z } from 'zod';
import { applyMutation, listJsonMutations, listRequestMutations } from './support/invalidInputs.js';
import { OPERATIONS } from './support/openApi.js';
import { sendRequest } from './support/sendRequest.js';
import { useTestApi } from './support/testApi.js';
import {
  createValidRequest,
  useSharedFixtures,
  VALID_EVENTS,
} from './support/validRequests/index.js';

const api = useTestApi();
const fixtures = useSharedFixtures(api);

// zod's default messages end without a full stop.
const SENTENCE = /^[A-Z\d].*([.?]|photos required)$/;

const ROUTES_WITH_INPUT = Object.keys(OPERATIONS).filter(
  (route) => OPERATIONS[route].parameters.length > 0 || OPERATIONS[route].requestBody,
);

/** Whether a reply is a 400 with readable messages, one of them at `fieldName` if that is given. */
function isClearRefusal({ status, code, message, fields = {} }, fieldName) {
  const namesField = Object.keys(fields).some((path) => path.split('.')[0] === fieldName);
  const isReadable = [message, ...Object.values(fields)].every((text) => SENTENCE.test(text));
  return status === 400 && typeof code === 'string' && isReadable && (!fieldName || namesField);
}

const getSuccessStatus = (route) =>
  Number(Object.keys(OPERATIONS[route].responses).find((status) => status !== '4XX'));

const describeFailure = ({ path, value }, reply) =>
  `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)} → ${JSON.stringify(reply).slice(0, 200)}`;

test.each(ROUTES_WITH_INPUT)('%s refuses each invalid field', async (route) => {
  const request = await createValidRequest(route, fixtures);
  const client = route.includes(' /staff/') ? request.staff : request.party;
  const failures = [];
  for (const mutation of listRequestMutations(OPERATIONS[route], request)) {
    const { status, body } = await sendRequest(api, client, applyMutation(request, mutation));
    const reply = { ...body, status };
    const [part, name] = mutation.path;
    const fieldName = part === 'params' ? undefined : name;
    if (!isClearRefusal(reply, fieldName)) failures.push(describeFailure(mutation, reply));
  }
  expect(failures).toEqual([]);
  // Shows that each refusal was due to its mutation, and that none of them used up the record.
  expect((await sendRequest(api, client, request)).status).toBe(getSuccessStatus(route));
});

test.each([
  ['message:send', messageSchema],
  ['conversation:read', readMarkSchema],
])('the socket event %s refuses each invalid field', async (event, schema) => {
  const socket = await fixtures.renter.connect();
  const payload = VALID_EVENTS[event](fixtures);
  const failures = [];
  for (const mutation of listJsonMutations(z.toJSONSchema(schema, { io: 'input' }), payload)) {
    const reply = await socket.emitWithAck(event, applyMutation(payload, mutation));
    if (!isClearRefusal(reply.error ?? {}, mutation.path[0])) {
      failures.push(describeFailure(mutation, reply));
    }
  }
  expect(failures).toEqual([]);
  expect(await socket.emitWithAck(event, payload)).not.toHaveProperty('error');
});

test('a cursor from a list with another sort key is refused', async () => {
  const { nextCursor } = (await fixtures.renter.get('/notifications', { limit: 1 })).body;
  const reply = await fixtures.renter.get('/bookings', { cursor: nextCursor }).expect(400);
  expect(reply.body.fields).toEqual({ cursor: BAD_CURSOR_MESSAGE });
});

test('an upper-case id names the same record', async () => {
  const { renter, booking } = fixtures;
  const reply = await renter.get(`/bookings/${booking.id.toUpperCase()}`).expect(200);
  expect(reply.body.id).toBe(booking.id);
});

test('a new listing can’t take the nil UUID, which is the inbox group of support', async () => {
  const id = '00000000-0000-0000-0000-000000000000';
  await fixtures.owner.post('/listings', { id }).expect(400);
  await fixtures.owner.post(`/listings/${fixtures.listing.id}/duplicate`, { id }).expect(400);
});

test('a refusal stays small however many items are invalid', async () => {
  const path = `/listings/${fixtures.listing.id}`;
  const reply = await fixtures.owner.patch(path, { gear: Array(5000).fill(1) }).expect(400);
  expect(reply.text.length).toBeLessThan(10_000);
});

test('a socket token that isn’t text is refused as signed out', async () => {
  await expect(api.clientFor({ toString: 1 }).connect()).rejects.toThrow('signed_out');
});

test('an unknown socket event is acknowledged with a refusal', async () => {
  const socket = await fixtures.renter.connect();
  const { error } = await socket.emitWithAck('message:edit', {});
  expect(error).toMatchObject({ status: 404, code: 'not_found' });
});
