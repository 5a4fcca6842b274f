import { Dependencies, Injectable } from '@nestjs/common';
import { DECLINE_REASONS, roleIn } from '@towfolk/domain/trips';
import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Blocks } from '../chat/blocks.js';
import { CLOCK } from '../config/parts.js';
import { bookings } from '../database/schema/bookings.js';
import { BookingTransitions } from './bookingTransitions.js';
import { ChangeRecords } from './changeRecords.js';

const awaitsOwner = or(eq(bookings.status, 'requested'), isNotNull(bookings.openChangeId));

const BLOCK_EVENTS = { renter: 'cancel', owner: 'decline' };

/** Ends the open requests and changes that something else has made impossible. */
@Injectable()
@Dependencies(BookingTransitions, ChangeRecords, Blocks, Accounts, CLOCK)
export class RequestClosures {
  constructor(transitions, changes, blocks, accounts, clock) {
    Object.assign(this, { transitions, changes, blocks, accounts, clock });
    blocks.onBlocked((tx, blockerId, blockedId) => this.#endBetween(tx, blockerId, blockedId));
  }

  /** `cause` is a key of DECLINE_REASONS. Lock the listing first. */
  declineAllFor(tx, listingId, cause) {
    return this.#declineWhere(tx, eq(bookings.listingId, listingId), cause);
  }

  /** For a person who is suspended: the requests and changes that they made, and those made to them. */
  declineAllOf(tx, userId) {
    const isParty = or(eq(bookings.renterId, userId), eq(bookings.ownerId, userId));
    return this.#declineWhere(tx, isParty, 'account_unavailable');
  }

  /** `at` is an instant before `lockedBookings` were locked, at which no open request had expired. */
  async declineRequestsAndChanges(tx, lockedBookings, cause, at) {
    const step = { actor: 'system', cause, reason: DECLINE_REASONS[cause], at };
    const declines = lockedBookings
      .filter(({ status }) => status === 'requested')
      .map((booking) => ({ ...step, booking, event: 'decline' }));
    await this.transitions.applyAll(tx, declines);
    for (const booking of lockedBookings.filter(({ openChangeId }) => openChangeId)) {
      await this.changes.abandonChange(tx, booking, { status: 'declined', cause });
    }
  }

  /** A block skips a request that is being captured, so a failed capture calls this. */
  async endIfBlocked(tx, request, at) {
    const { renterId, ownerId } = request;
    const { blockedByViewer, blockedByOther } = await this.blocks.between(tx, renterId, ownerId);
    if (!blockedByViewer && !blockedByOther) return request;
    return this.#endAsBlocker(tx, request, blockedByViewer ? 'renter' : 'owner', at);
  }

  async #declineWhere(tx, condition, cause) {
    const at = this.clock.now();
    const locked = await this.transitions.lockAll(tx, and(condition, awaitsOwner));
    await this.declineRequestsAndChanges(tx, locked, cause, at);
  }

  async #endBetween(tx, blockerId, blockedId) {
    // A new request share-locks both people, so it is either visible below or sees the block.
    await this.accounts.lock(tx, blockerId);
    const pair = [blockerId, blockedId];
    const isBetween = and(inArray(bookings.renterId, pair), inArray(bookings.ownerId, pair));
    const at = this.clock.now();
    for (const request of await this.#lockRequests(tx, isBetween)) {
      if (!request.captureId) await this.#endAsBlocker(tx, request, roleIn(request, blockerId), at);
    }
  }

  #endAsBlocker(tx, request, actor, at) {
    return this.transitions.applyEvent(tx, request, BLOCK_EVENTS[actor], {
      actor,
      cause: 'blocked',
      at,
    });
  }

  async #lockRequests(tx, condition) {
    const isRequest = eq(bookings.status, 'requested');
    const locked = await this.transitions.lockAll(tx, and(condition, isRequest));
    return locked.filter(({ status }) => status === 'requested');
  }
}
