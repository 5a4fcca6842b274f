export const presentPayout = (payout) => ({
  id: payout.id,
  ownerId: payout.ownerId,
  listingId: payout.listingId,
  bookingId: payout.bookingId,
  kind: payout.kind,
  amountCents: payout.amountCents,
  status: payout.status,
  releaseAt: payout.releaseAt,
  waitingFor: payout.waitingFor,
  failureReason: payout.failureReason,
  paidAt: payout.paidAt,
  countsOn: payout.countsOn,
});

export const presentPayoutAccount = (account) => ({
  account: account
    ? {
        holder: account.holder,
        accountType: account.accountType,
        last4: account.last4,
        heldUntil: account.heldUntil,
        updatedAt: account.updatedAt,
      }
    : null,
});
