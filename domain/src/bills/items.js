// A bill's items are `{ lateDays, fees }`, as `priceBill` takes them.

const NO_ITEMS = { lateDays: 0, fees: [] };

/** The items of `bill` that an agent's decision upholds. */
export const selectUpheldItems = (bill, { lateDays, feeIds, loweredFees }) => ({
  lateDays,
  fees: bill.fees
    .filter(({ id }) => feeIds.includes(id))
    .map(({ id, name, priceCents }) => ({
      id,
      name,
      priceCents: loweredFees.find((fee) => fee.id === id)?.amountCents ?? priceCents,
    })),
});

/** The items that the row `bill` asks the renter to pay. */
export const getChargedItems = ({ status, upheldItems, lateDays, fees }) =>
  status === 'dismissed' ? NO_ITEMS : (upheldItems ?? { lateDays, fees });

/** The booking's listed fees that none of its `bills` charges. */
export function listBillableFees(booking, bills) {
  const chargedFees = bills.flatMap((bill) => getChargedItems(bill).fees);
  return booking.fees.filter(({ id }) => !chargedFees.some((fee) => fee.id === id));
}
