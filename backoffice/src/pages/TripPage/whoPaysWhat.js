import { formatMoney } from '@towfolk/domain/format';

export const whoPaysWhat = ({ coveredCents, balanceCents, refundCents, keptByRenter }) => ({
  'Coverage pays the owner': formatMoney(coveredCents),
  [keptByRenter ? 'The renter, who kept it, owes' : 'The renter pays the owner']:
    formatMoney(balanceCents),
  'Towfolk refunds the renter': formatMoney(refundCents),
});
