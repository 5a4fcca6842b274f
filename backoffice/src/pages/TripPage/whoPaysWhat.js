import { formatMoney } from '@towfolk/domain/format';

export const whoPaysWhat = ({
  coveredCents,
  balanceCents,
  loweredCents,
  waivedCents,
  refundCents,
  keptByRenter,
}) => ({
  'Coverage pays the host': formatMoney(coveredCents),
  'Lowered by a lead': loweredCents > 0 && formatMoney(loweredCents),
  'Waived by the host': waivedCents > 0 && formatMoney(waivedCents),
  [keptByRenter ? 'The renter, who kept it, owes' : 'The renter pays the host']:
    formatMoney(balanceCents),
  'Towfolk refunds the renter': formatMoney(refundCents),
});
