import { randomUUID } from 'node:crypto';
import { createClient } from '../../backend/test/support/client.js';
import { press } from './phone.js';

/** Sends each of `texts` over a socket of the person's own. */
export async function say(servers, person, conversationId, texts) {
  const socket = await createClient(servers.apiUrl, person.token).connect();
  for (const text of texts) {
    const message = { id: randomUUID(), conversationId, text };
    const { error } = await socket.emitWithAck('message:send', message);
    if (error) throw new Error(error.message);
  }
  socket.close();
}

export async function typeAndSend(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send');
}

export const threadOn = (page) => page.getByRole('log', { name: 'Messages' });
