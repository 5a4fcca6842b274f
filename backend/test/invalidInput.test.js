import { messageSchema, readMarkSchema } from '@towfolk/domain/chat';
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
  expect((await sendRequest(api, client, request)).status).toBeLessThan(300);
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
