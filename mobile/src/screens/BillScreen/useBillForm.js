import {
  BILL_RESPONSE_HOURS,
  billSchema,
  EMPTY_BILL_MESSAGE,
  priceBill,
} from '@towfolk/domain/bills';
import { formatCount, formatMoney } from '@towfolk/domain/format';
import { fieldErrors } from '@towfolk/domain/input';
import { useCallback, useState } from 'react';
import { sendBill } from '../../api/bills';
import { useAction } from '../../hooks/useAction';
import { CLAIM_SUBJECTS } from '../../hooks/useClaim';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showSuccess } from '../../services/toasts';
import { confirm } from '../../stores/question';

const UNSELECTED = { isSelected: false, photoIds: [], waitingCount: 0 };

function findDisabledReason({ lateDays, fees }) {
  const waitingCount = fees.reduce((count, fee) => count + fee.waitingCount, 0);
  if (waitingCount) return `${formatCount(waitingCount, 'photo')} still to upload.`;
  if (!lateDays && fees.length === 0) return EMPTY_BILL_MESSAGE;
  const errors = fieldErrors(billSchema.safeParse({ lateDays, fees }).error?.issues ?? []);
  const unproven = fees.find((_fee, index) => errors[`fees.${index}.photoIds`]);
  return unproven && `Add a photo for “${unproven.name}”.`;
}

/** A host's bill in the making. It starts with all of the trip's late days and none of its fees. */
export function useBillForm(booking, draft) {
  const [lateDays, setLateDays] = useState(draft.lateDays);
  const [fees, setFees] = useState(() =>
    draft.billableFees.map((fee) => ({ ...fee, ...UNSELECTED })),
  );
  const items = { lateDays, fees: fees.filter(({ isSelected }) => isSelected) };
  const price = priceBill(booking.priceTerms, items);
  useLeaveGuard(items.fees.length > 0);

  const changeFee = useCallback((id, changes) => {
    setFees((current) => current.map((fee) => (fee.id === id ? { ...fee, ...changes } : fee)));
  }, []);

  async function confirmAndSend() {
    const isConfirmed = await confirm({
      title: `Bill ${booking.otherPerson.name} ${formatMoney(price.totalCents)}?`,
      message: `They get ${BILL_RESPONSE_HOURS} hours to pay or dispute it. You can’t change it or send another.`,
      confirmLabel: 'Send bill',
      cancelLabel: 'Keep editing',
    });
    return isConfirmed && sendBill(booking.id, billSchema.parse(items));
  }

  const sending = useAction(confirmAndSend, {
    refreshes: CLAIM_SUBJECTS,
    onSuccess: (sent) => sent && showSuccess('Bill sent'),
  });
  return {
    ...{ lateDays, setLateDays, fees, changeFee, price, sending },
    disabledReason: findDisabledReason(items),
  };
}
