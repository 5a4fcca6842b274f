import { randomUUID } from 'node:crypto';
import { createClient } from '../../backend/test/support/client.js';

const CUT_SHARE = 0.06;

/** A person in one conversation, who follows the app's protocol over a line that keeps dropping. */
export class FlakyChatter {
  heard = [];
  cuts = 0;
  #turn = Promise.resolve();

  constructor({ person, conversationId, apiUrls, dice }) {
    Object.assign(this, { person, conversationId, apiUrls, dice });
  }

  /** Joins whichever server chance picks, and fetches what was missed meanwhile. */
  async connect() {
    const url = this.dice.pick(this.apiUrls);
    this.socket = await createClient(url, this.person.token).connect();
    this.socket.on('message:new', (message) => this.#inTurn(() => this.#hear(message)));
    this.#inTurn(() => this.#catchUp());
  }

  /** Sends one id until it is acknowledged. A cut comes after the send, so it may have arrived. */
  async say(text) {
    const message = { id: randomUUID(), conversationId: this.conversationId, text };
    while (this.dice.chance(CUT_SHARE)) {
      this.socket.emit('message:send', message);
      this.socket.close();
      this.cuts += 1;
      await this.connect();
    }
    const { error } = await this.socket.emitWithAck('message:send', message);
    if (error) throw new Error(error.message);
  }

  #inTurn(work) {
    this.#turn = this.#turn.then(work);
  }

  async #hear(message) {
    const nextSeq = this.heard.length + 1;
    if (message.seq === nextSeq) this.heard.push(message);
    if (message.seq > nextSeq) await this.#catchUp();
  }

  async #catchUp() {
    const path = `/conversations/${this.conversationId}/messages?afterSeq=${this.heard.length}`;
    let page = await this.person.get(path);
    const missed = page.items;
    while (page.nextCursor) {
      page = await this.person.get(`${path}&cursor=${page.nextCursor}`);
      missed.push(...page.items);
    }
    this.heard.push(...missed.reverse());
  }
}
