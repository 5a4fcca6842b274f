import { claimAnswerSchema, MAX_CLAIM_TEXT_LENGTH } from '@towfolk/domain/claims';
import { answerClaim } from '../../../api/claims';
import { Field } from '../../../components/form';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { useEvidenceForm } from '../../../hooks/useEvidenceForm';
import { ClaimPage } from './ClaimPage';
import { SendFooter } from './SendFooter';

export function AnswerForm({ booking, ...page }) {
  const { form, uploads } = useEvidenceForm(claimAnswerSchema, {
    send: (answer) => answerClaim(booking.id, answer),
    success: 'Answer sent',
  });
  const note = 'You can answer only once.';
  return (
    <ClaimPage
      booking={booking}
      {...page}
      footer={<SendFooter title="Send answer" {...{ note, form, uploads }} />}
    >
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
