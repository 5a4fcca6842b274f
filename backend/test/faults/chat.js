import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { allPages } from '../support/chat.js';
import { createClient } from '../support/client.js';
import { setScene } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const ACK_TIMEOUT_MS = 10_000;

/**
 * One user's open conversation on one server, following the app's protocol: it fetches the history
 * only when its socket connects, and resends a message until it is acknowledged.
 */
class ChatClient {
  #messageIds = new Set();
  #hasHistory = false;

  constructor(server, user, conversationId) {
    this.server = server;
    this.conversationId = conversationId;
    this.api = createClient(server.url, user.token);
    this.socket = io(server.url, {
      auth: { token: user.token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 50,
    });
    this.socket.on('connect', () => (this.#hasHistory = false));
    this.socket.on('message:new', ({ id }) => this.#messageIds.add(id));
  }

  waitUntilSynchronized() {
    return waitUntil('the chat history is loaded', () => this.#synchronize());
  }

  async hasReceived(messageIds) {
    return (await this.#synchronize()) && messageIds.every((id) => this.#messageIds.has(id));
  }

  /** Returns the message's id once the server has acknowledged it. */
  sendMessage() {
    const message = { id: randomUUID(), conversationId: this.conversationId, text: 'Hello' };
    return waitUntil(`message ${message.id} is acknowledged`, async () => {
      if (!(await this.#synchronize())) return false;
      const reply = await this.socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch((error) => ({ error }));
      return reply.id;
    });
  }

  close() {
    this.socket.close();
  }

  /** Returns whether the socket is connected, with the history fetched since it connected. */
  async #synchronize() {
    // Socket.IO doesn't retry a connection that the server rejected.
    if (!this.socket.active) this.socket.connect();
    if (!this.socket.connected) return false;
    if (this.#hasHistory) return true;
    this.#hasHistory = true;
    try {
      const messages = await allPages(this.api, `/conversations/${this.conversationId}/messages`);
      for (const { id } of messages) this.#messageIds.add(id);
    } catch {
      this.#hasHistory = false;
    }
    return this.#hasHistory;
  }
}

export async function createConversation(cluster) {
  const { renter, owner, listing } = await setScene(cluster);
  const { body } = await renter.post('/conversations', { listingId: listing.id }).expect(201);
  return { id: body.id, renter, owner };
}

/** Connects the renter and the owner to every running server. */
export async function openChat(cluster, { id, renter, owner }) {
  const connectUser = (user) => cluster.servers.map((server) => new ChatClient(server, user, id));
  const filterSurvivors = (clients) => clients.filter(({ server }) => !server.wasKilled);
  const senders = connectUser(renter);
  const recipients = connectUser(owner);
  const clients = [...senders, ...recipients];
  await Promise.all(clients.map((client) => client.waitUntilSynchronized()));

  return {
    /** The renter sends one message through each surviving server. Returns their ids. */
    sendMessages: () => Promise.all(filterSurvivors(senders).map((sender) => sender.sendMessage())),

    /** Resolves to true once the owner has every message, on every surviving server. */
    waitForDelivery: (messageIds) =>
      waitUntil(`messages ${messageIds} are delivered`, async () => {
        const checks = filterSurvivors(recipients).map((client) => client.hasReceived(messageIds));
        return (await Promise.all(checks)).every(Boolean);
      }),

    close: () => clients.forEach((client) => client.close()),
  };
}
