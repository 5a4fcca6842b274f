/** What an agent sees of a money operation. */
export const presentOperation = (operation) => ({
  id: operation.id,
  bookingId: operation.bookingId,
  kind: operation.kind,
  purpose: operation.purpose,
  status: operation.status,
  amountCents: operation.amountCents,
  failureReason: operation.failureReason,
  needsAttention: operation.needsAttention,
  createdAt: operation.createdAt,
});
