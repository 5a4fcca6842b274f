import { formatMoney } from '@towfolk/domain/format';

const describeRemainder = (dueCents) =>
  dueCents ? `You now owe ${formatMoney(dueCents)}.` : 'Nothing of it is left to pay.';

export const buildPaidNotice = ({ names, trip, amountCents, ownerCents, isDamage }) => ({
  kind: 'payment',
  renter: [
    `Your ${isDamage ? 'damage ' : ''}balance is paid`,
    `${trip}. Your card was charged ${formatMoney(amountCents)}.`,
  ],
  owner: ownerCents > 0 && [
    `${names.renter} paid the ${isDamage ? 'damage ' : ''}balance`,
    `${trip}. ${formatMoney(ownerCents)} joins your payouts.`,
  ],
});

export const buildLoweredNotice = ({ names, trip, dueCents, reason }) => ({
  kind: 'payment',
  renter: [
    'Support lowered your balance',
    `${trip}. ${describeRemainder(dueCents)} Reason: ${reason}`,
  ],
  owner: [
    `Support lowered ${names.renter}’s balance`,
    `${trip}. It is now ${formatMoney(dueCents)}. Reason: ${reason}`,
  ],
});

export const buildWaivedNotice = ({ names, trip, waivedCents, dueCents }) => ({
  kind: 'payment',
  renter: [
    `${names.owner} waived ${formatMoney(waivedCents)} of your balance`,
    `${trip}. ${describeRemainder(dueCents)}`,
  ],
});
