import { stringify } from 'node:querystring';
import { assertValidReply } from './assertValidReply.js';

function encodeBody({ body, form }) {
  if (body !== undefined) {
    return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
  }
  if (!form) return {};
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) {
    for (const part of [value ?? []].flat()) formData.append(name, part);
  }
  return { body: formData };
}

/**
 * Sends a request from `createValidRequest` as `client`, and returns `{ status, body }`.
 * An array in `query` or `form` becomes a repeated key. Uses fetch for its connection reuse.
 */
export async function sendRequest(api, client, request) {
  const [method, template] = request.route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(request.params[name]));
  const queryEntries = Object.entries(request.query ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  const { body, headers = {} } = encodeBody(request);
  if (client.token) headers.Authorization = `Bearer ${client.token}`;

  const url = `${api.url}${path}?${stringify(Object.fromEntries(queryEntries))}`;
  const response = await fetch(url, { method, headers, body, redirect: 'manual' });
  const type = response.headers.get('Content-Type')?.split(';')[0];
  const reply = {
    status: response.status,
    body: await (type === 'application/json' ? response.json() : response.text()),
  };
  assertValidReply(request.route, { ...reply, type });
  return reply;
}
