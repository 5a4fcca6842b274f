import { Dependencies, Injectable } from '@nestjs/common';
import { formatCount, formatMoment, formatMoney } from '@towfolk/domain/format';
import { sumForPayee } from '@towfolk/domain/pricing';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { TripThreads } from '../chat/tripThreads.js';
import { Realtime, STAFF } from '../realtime/realtime.js';

const listFormat = new Intl.ListFormat('en-US');

const formatItems = ({ lateDays, fees }) =>
  listFormat.format(
    [lateDays && formatCount(lateDays, 'late day'), ...fees.map(({ name }) => `“${name}”`)].filter(
      Boolean,
    ),
  );

/** Each event's line in the thread, and its notifications as BookingNotifier.notifyParties takes them. */
const EVENTS = {
  sent: {
    threadLine: 'Bill sent',
    buildNotices: ({ booking, bill, names, trip, total }) => ({
      renter: [
        `${names.owner} sent you a ${total} bill`,
        `${trip}. It is for ${formatItems(bill)}. Pay or dispute it by ${formatMoment(bill.respondBy, booking.timeZone)}. After that, it can be charged without you.`,
      ],
    }),
  },
  withdrawn: {
    threadLine: 'Bill withdrawn',
    buildNotices: ({ trip, total }) => ({
      renter: [`The ${total} bill is withdrawn`, `${trip}. You weren’t charged for it.`],
    }),
  },
  disputed: {
    threadLine: 'Bill disputed',
    buildNotices: ({ names, trip, total }) => ({
      owner: [
        `${names.renter} disputed your bill`,
        `${trip}. Support will decide how much of the ${total} stands, and tell you both.`,
      ],
    }),
  },
  escalated: {
    threadLine: 'Bill sent to support',
    buildNotices({ trip, total }) {
      const notice = [
        `Support is checking the ${total} bill`,
        `${trip}. It went unanswered, and an agent looks it over before anything is charged.`,
      ];
      return { renter: notice, owner: notice };
    },
  },
  decided: {
    threadLine: 'Bill decided',
    buildNotices({ bill, trip, total }) {
      const outcome = bill.totalCents
        ? `${total} of the ${formatMoney(bill.billedCents)} stands.`
        : 'There’s nothing to pay.';
      const notice = [
        'Support decided the bill',
        `${trip}. ${outcome} Reason: ${bill.decisionReason}`,
      ];
      return { renter: notice, owner: notice };
    },
  },
  paid: {
    threadLine: 'Bill paid',
    buildNotices: ({ bill, trip, total }) => ({
      renter: ['Your bill is paid', `${trip}. Your card was charged ${total}.`],
      owner: [
        'Your bill is paid',
        `${trip}. Your ${formatMoney(sumForPayee(bill.lineItems, 'owner'))} is on its way.`,
      ],
    }),
  },
  unpaid: {
    threadLine: 'Bill unpaid',
    buildNotices: ({ names, trip, total }) => ({
      renter: [
        `You owe ${total} for your trip`,
        `${trip}. We couldn’t charge a card for the bill. Pay it before you book again.`,
      ],
      owner: [
        'Your bill couldn’t be charged',
        `${trip}. ${names.renter} can’t book again until it’s paid, and you get your share then.`,
      ],
    }),
  },
};

@Injectable()
@Dependencies(BookingNotifier, TripThreads, Realtime)
export class BillNotices {
  constructor(bookingNotifier, threads, realtime) {
    Object.assign(this, { bookingNotifier, threads, realtime });
  }

  emitChanged(tx, booking) {
    this.bookingNotifier.emitChanged(tx, booking);
    this.realtime.changed(tx, [STAFF], ['staff']);
  }

  async publishEvent(tx, booking, bill, event) {
    const { threadLine, buildNotices } = EVENTS[event];
    const total = formatMoney(bill.totalCents);
    await this.threads.record(tx, booking, `${threadLine} · ${total}`);
    await this.bookingNotifier.notifyParties(tx, booking, (facts) => ({
      kind: 'bill',
      subpath: '/bill',
      ...buildNotices({ ...facts, bill, total }),
    }));
    this.emitChanged(tx, booking);
  }
}
