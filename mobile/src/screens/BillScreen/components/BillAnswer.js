import { MAX_DISPUTE_LENGTH } from '@towfolk/domain/bills';
import { formatMoney } from '@towfolk/domain/format';
import { useState } from 'react';
import { SendFooter } from '../../../components/claims/SendFooter';
import { Field, SubmitFooter } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { PaymentSheet } from '../../../components/payments/PaymentSheet';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Button, Notice } from '../../../components/ui';
import { useBillDisputeForm } from '../../../hooks/useBill';
import { CLAIM_SUBJECTS } from '../../../hooks/useClaim';
import { usePayment } from '../../../hooks/usePayment';
import { payments } from '../../../services/payments';

function PayButton({ booking, bill }) {
  const payment = usePayment({
    pay: (source) => payments.payBill(booking.id, source),
    refreshes: CLAIM_SUBJECTS,
    success: (current) => (current.bill.status === 'paid' ? 'Bill paid' : 'Payment pending'),
    tripPayment: booking.payment,
  });
  return (
    <>
      <SubmitFooter title="Pay the bill" onPress={payment.openSheet} />
      <PaymentSheet
        payment={payment}
        amountCents={bill.totalCents}
        actionTitle={`Pay ${formatMoney(bill.totalCents)}`}
        note="Your card is charged now, which settles the bill."
      />
    </>
  );
}

function DisputeButton({ booking }) {
  const [isOpen, setIsOpen] = useState(false);
  const { form, uploads } = useBillDisputeForm(booking.id);
  return (
    <>
      <Button title="Dispute" kind="secondary" onPress={() => setIsOpen(true)} />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title="Dispute this bill"
        footer={
          <>
            {/* A screen reader can't reach a toast from inside a sheet. */}
            {form.error && <Notice tone="bad" message={form.error.message} />}
            <SendFooter
              title="Send to support"
              note="Nothing is charged until support decides."
              {...{ form, uploads }}
            />
          </>
        }
      >
        <Field
          form={form}
          name="reason"
          label="What’s wrong with it?"
          hint={`Support and ${booking.otherPerson.name} will read this.`}
          limit={MAX_DISPUTE_LENGTH}
          multiline
        />
        <Field
          form={form}
          name="photoIds"
          as={PhotoGrid}
          uploads={uploads}
          label="Your photos"
          hint="Support already has the inspection photos."
          optional
        />
      </Sheet>
    </>
  );
}

export const BillAnswer = ({ booking, bill }) => (
  <>
    <PayButton booking={booking} bill={bill} />
    {bill.actions.includes('dispute') && <DisputeButton booking={booking} />}
  </>
);
