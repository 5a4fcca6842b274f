import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_SOCKETS_PER_ACCOUNT } from '@towfolk/domain/quotas';
import { LOG } from '../config/parts.js';
import { asRefusal } from '../http/errorReplies.js';
import { Refusal } from '../http/refusal.js';
import { parseOrRefuse } from '../http/validation.js';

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

/** Socket events, in and out. Recipients are user ids or STAFF; events follow the commit. */
@Injectable()
@Dependencies(LOG)
export class Realtime {
  #server;
  #listeners = new Map();
  #changesByTransaction = new WeakMap();

  constructor(log) {
    this.log = log;
  }

  serve(server) {
    this.#server = server;
    server.use(limitSocketsPerAccount);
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
    if (recipients.length) tx.afterCommit(() => this.#server.to(recipients).emit(event, payload));
  }

  /**
   * Tells open screens to refetch. A subject is the first part of their query keys. A transaction
   * sends each recipient one event, with all their subjects.
   */
  changed(tx, recipients, subjects) {
    if (!this.#changesByTransaction.has(tx)) {
      this.#changesByTransaction.set(tx, new Map());
      tx.afterCommit(() => this.#emitChanges(this.#changesByTransaction.get(tx)));
    }
    const subjectsByRecipient = this.#changesByTransaction.get(tx);
    for (const recipient of recipients) {
      const earlier = subjectsByRecipient.get(recipient) ?? [];
      subjectsByRecipient.set(recipient, [...new Set([...earlier, ...subjects])]);
    }
  }

  closeSession(tx, sessionId) {
    tx.afterCommit(() => this.#server.in(sessionRoom(sessionId)).disconnectSockets(true));
  }

  /** Recipients with the same subjects share one broadcast, which is one statement. */
  #emitChanges(subjectsByRecipient) {
    const broadcasts = new Map();
    for (const [recipient, subjects] of subjectsByRecipient) {
      const key = subjects.toSorted().join();
      if (!broadcasts.has(key)) broadcasts.set(key, { subjects, recipients: [] });
      broadcasts.get(key).recipients.push(recipient);
    }
    for (const { recipients, subjects } of broadcasts.values()) {
      this.#server.to(recipients).emit('changed', { subjects });
    }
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
