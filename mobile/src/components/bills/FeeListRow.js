import { BILL_RESPONSE_HOURS } from '@towfolk/domain/bills';
import { formatMoney } from '@towfolk/domain/format';
import { CLAIM_HOURS } from '@towfolk/domain/trips';
import { useState } from 'react';
import { Sheet } from '../layout';
import { Column, Divider, ListRow, RowGroup, Text, ValueLine } from '../ui';

const TITLE = 'Possible fees';

/** A row, for a RowGroup, that opens the `fees` of a listing or a booking. */
export function FeeListRow({ fees, dense }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        dense={dense}
        icon="receipt-outline"
        title={TITLE}
        detail="Only if billed after the return"
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={TITLE}>
        <Column gap="md">
          {fees.map(({ id, name, priceCents }) => (
            <ValueLine key={id} label={name} value={formatMoney(priceCents)} />
          ))}
        </Column>
        <Divider />
        <Text variant="caption" color="muted">
          {`These aren’t in the trip’s total. Within ${CLAIM_HOURS} hours of the return, the host can bill each one once, plus any tax, with a photo that shows why. The renter has ${BILL_RESPONSE_HOURS} hours to pay or dispute it.`}
        </Text>
      </Sheet>
    </>
  );
}

/** The row on a card of its own. Nothing without fees. */
export const FeeListCard = ({ fees = [] }) =>
  fees.length > 0 && (
    <RowGroup>
      <FeeListRow fees={fees} />
    </RowGroup>
  );
