export const presentServiceItem = ({
  id,
  listingId,
  kind,
  description,
  costCents,
  doneOn,
  bookingId,
  checkId,
}) => ({
  id,
  listingId,
  kind,
  description,
  costCents,
  doneOn,
  bookingId,
  checkId,
});
