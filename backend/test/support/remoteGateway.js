import { GATEWAY_METHODS } from '../../src/payments/gatewayInterface.js';

/** A PAYMENT_GATEWAY_MODULE that forwards each call to gatewayServer.js at `GATEWAY_URL`. */
export default function createRemoteGateway({ GATEWAY_URL }) {
  async function callGateway(method, request) {
    const response = await fetch(`${GATEWAY_URL}/${method}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ request, pid: process.pid }),
    });
    if (response.ok) return response.json();
    // The worst case for a leak: every part of the error quotes the request.
    const text = `${await response.text()}: ${JSON.stringify(request)}`;
    throw Object.assign(new Error(text), { name: text, code: text, request });
  }

  return Object.fromEntries(
    GATEWAY_METHODS.map((method) => [method, (request) => callGateway(method, request)]),
  );
}
