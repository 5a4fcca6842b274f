import { formatMoney } from '@towfolk/domain/format';

export const whoPaysWhat = ({ coveredCents, balanceCents, refundCents }) => ({
  'Coverage pays the owner': formatMoney(coveredCents),
  'The renter pays the owner': formatMoney(balanceCents),
  'Towfolk refunds the renter': formatMoney(refundCents),
});
