import { formatMoney } from '@towfolk/domain/format';

export const whoPaysWhat = ({
  coveredCents,
  balanceCents,
  loweredCents,
  waivedCents,
  refundCents,
  keptByRenter,
}) => ({
  'Coverage pays the owner': formatMoney(coveredCents),
  'Lowered by a lead': loweredCents > 0 && formatMoney(loweredCents),
  'Waived by the owner': waivedCents > 0 && formatMoney(waivedCents),
  [keptByRenter ? 'The renter, who kept it, owes' : 'The renter pays the owner']:
    formatMoney(balanceCents),
  'Towfolk refunds the renter': formatMoney(refundCents),
});
