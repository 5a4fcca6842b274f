import { randomUUID } from 'node:crypto';
import { publishListing } from './listings.js';

/** Gives a person a socket, and ways to `say`, `read` and list `history` in one conversation. */
export async function joinConversation(person, conversationId) {
  const socket = await person.connect();
  const path = `/conversations/${conversationId}`;
  return {
    ...person,
    socket,
    say: (text, more) =>
      socket.emitWithAck('message:send', { id: randomUUID(), conversationId, text, ...more }),
    read: (seq) => socket.emitWithAck('conversation:read', { conversationId, seq }),
    view: async () => (await person.get(path).expect(200)).body,
    history: async (query) => (await person.get(`${path}/messages`, query).expect(200)).body.items,
  };
}

/** A renter and an owner, each joined to their conversation. What isn't given is made new. */
export async function startConversation(api, given = {}) {
  const owner = given.owner ?? (await api.signUp({ name: 'Hank Morales' }));
  const renter = given.renter ?? (await api.signUp({ name: 'Riley Carter' }));
  const listing = given.listing ?? (await publishListing(owner));
  const { id } = (await renter.post('/conversations', { listingId: listing.id }).expect(201)).body;
  return {
    id,
    listing,
    renter: await joinConversation(renter, id),
    owner: await joinConversation(owner, id),
  };
}

/** Every item of a paged list. */
export async function allPages(person, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await person.get(path, { ...query, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
