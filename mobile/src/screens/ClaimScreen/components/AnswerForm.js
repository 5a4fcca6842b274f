import { MAX_CLAIM_TEXT_LENGTH } from '@towfolk/domain/claims';
import { useState } from 'react';
import { Field } from '../../../components/form';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Notice } from '../../../components/ui';
import { ClaimPage } from './ClaimPage';
import { SendFooter } from '../../../components/claims/SendFooter';

export function AnswerForm({ booking, form, uploads, hasInput, ...page }) {
  // Input that exists when this mounts was typed into the report form.
  const [isCarriedOver] = useState(hasInput);
  const footer = (
    <>
      {isCarriedOver && (
        <Notice
          tone="brand"
          title={`${booking.otherPerson.name} reported first, so yours is now the answer`}
        />
      )}
      <SendFooter title="Send answer" note="You can answer only once." {...{ form, uploads }} />
    </>
  );
  return (
    <ClaimPage booking={booking} {...page} footer={footer}>
      <Field
        form={form}
        name="text"
        label="Your side"
        placeholder="Do you agree? Was it there at pickup?"
        hint={`Support and ${booking.otherPerson.name} will read this.`}
        limit={MAX_CLAIM_TEXT_LENGTH}
        multiline
      />
      <Field
        form={form}
        name="amountCents"
        label="Your estimate"
        hint="What you think the damage costs, if you disagree."
        prefix="$"
        inputMode="decimal"
        optional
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
    </ClaimPage>
  );
}
