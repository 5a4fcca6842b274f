import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_SOCKETS_PER_ACCOUNT } from '@towfolk/domain/quotas';
import { LOG } from '../config/parts.js';
import { asRefusal } from '../http/errorReplies.js';
import { Refusal } from '../http/refusal.js';
import { parseOrRefuse } from '../http/validation.js';
import { EventRelay } from './eventRelay.js';

/** Stands for every signed-in agent in a list of recipients. */
export const STAFF = 'staff';

const sessionRoom = (sessionId) => `session:${sessionId}`;

function refuseUnknownEvent() {
  throw new Refusal(404, 'not_found', 'The server doesn’t handle this event.');
}

// Counted by each server, since its own memory and file descriptors are what sockets use up.
function limitSocketsPerAccount(socket, next) {
  const { id, user } = socket.session;
  const socketCount = socket.nsp.adapter.rooms.get(user?.id ?? sessionRoom(id))?.size ?? 0;
  if (socketCount < MAX_SOCKETS_PER_ACCOUNT) return next();
  const message = `An account can have ${MAX_SOCKETS_PER_ACCOUNT} connections open. Close one first.`;
  return next(Object.assign(new Error('too_many_sockets'), { data: { message } }));
}

/** Recipients with the same subjects share one broadcast. */
function buildChangeBroadcasts(subjectsByRecipient) {
  const broadcasts = new Map();
  for (const [recipient, subjects] of subjectsByRecipient) {
    const key = subjects.toSorted().join();
    if (!broadcasts.has(key)) {
      broadcasts.set(key, { recipients: [], event: 'changed', payload: { subjects } });
    }
    broadcasts.get(key).recipients.push(recipient);
  }
  return [...broadcasts.values()];
}

function applyEvents(server, { endedSessionIds, broadcasts }) {
  for (const id of endedSessionIds) server.in(sessionRoom(id)).disconnectSockets(true);
  for (const { recipients, event, payload } of broadcasts) {
    server.to(recipients).emit(event, payload);
  }
}

// Closing the transport makes each client reconnect, which checks its session again and refetches
// what it missed.
function forceReconnects(server) {
  for (const socket of server.of('/').sockets.values()) socket.conn.close();
}

/** Socket events, in and out. Recipients are user ids or STAFF; events follow the commit. */
@Injectable()
@Dependencies(EventRelay, LOG)
export class Realtime {
  #listeners = new Map();
  #pendingByTransaction = new WeakMap();

  constructor(relay, log) {
    Object.assign(this, { relay, log });
  }

  serve(server) {
    server.use(limitSocketsPerAccount);
    this.relay.on('events', (events) => applyEvents(server, events));
    this.relay.on('gap', () => forceReconnects(server));
    server.on('connection', (socket) => {
      const { id, user } = socket.session;
      socket.join([sessionRoom(id), user?.id ?? STAFF]);
      socket.onAny((event, ...args) =>
        this.#answer(socket.session, this.#listeners.get(event) ?? refuseUnknownEvent, args),
      );
    });
  }

  /** Call from a constructor. Acknowledges with `handler(session, input)`, or with `{ error }`. */
  handle(event, schema, handler) {
    this.#listeners.set(event, (session, input) => handler(session, parseOrRefuse(schema, input)));
  }

  emit(tx, recipients, event, payload) {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (recipients.length) this.#getPending(tx).broadcasts.push({ recipients, event, payload });
  }

  /**
   * Tells open screens to refetch. A subject is the first part of their query keys. A transaction
   * sends each recipient one event, with all their subjects.
   */
  changed(tx, recipients, subjects) {
    const { subjectsByRecipient } = this.#getPending(tx);
    for (const recipient of recipients) {
      const earlier = subjectsByRecipient.get(recipient) ?? [];
      subjectsByRecipient.set(recipient, [...new Set([...earlier, ...subjects])]);
    }
  }

  closeSession(tx, sessionId) {
    this.#getPending(tx).endedSessionIds.push(sessionId);
  }

  #getPending(tx) {
    if (!this.#pendingByTransaction.has(tx)) {
      const pending = { endedSessionIds: [], broadcasts: [], subjectsByRecipient: new Map() };
      this.#pendingByTransaction.set(tx, pending);
      tx.beforeCommit(() => this.#publishPending(tx, pending));
    }
    return this.#pendingByTransaction.get(tx);
  }

  #publishPending(tx, { endedSessionIds, broadcasts, subjectsByRecipient }) {
    return this.relay.publish(tx, {
      endedSessionIds,
      broadcasts: [...broadcasts, ...buildChangeBroadcasts(subjectsByRecipient)],
    });
  }

  async #answer(session, listener, args) {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    try {
      const reply = await listener(session, args[0]);
      acknowledge?.(reply);
    } catch (error) {
      const { status, body } = asRefusal(error, this.log);
      acknowledge?.({ error: { status, ...body } });
    }
  }
}
