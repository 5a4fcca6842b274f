import { ANSWER_HOURS, claimAnswerFormSchema, claimReportFormSchema } from '@towfolk/domain/claims';
import { formatMoney } from '@towfolk/domain/format';
import { answerClaim, reportDamage } from '../api/claims';
import { confirm } from '../stores/question';
import { useEvidenceForm } from './useEvidenceForm';

async function confirmAndReport(booking, report) {
  const agreed = await confirm({
    title: `Report ${formatMoney(report.amountCents)} of damage?`,
    message: `${booking.otherPerson.name} gets ${ANSWER_HOURS} hours to answer, then support decides who pays what. A report can’t be changed.`,
    confirmLabel: 'Report damage',
    cancelLabel: 'Keep editing',
  });
  return agreed && reportDamage(booking.id, report);
}

/** One form for the report and the answer, so that input survives the other side filing first. */
export function useClaimForm(booking, claim) {
  const { schema, ...submission } = claim
    ? {
        schema: claimAnswerFormSchema,
        send: (answer) => answerClaim(booking.id, answer),
        success: 'Answer sent',
      }
    : {
        schema: claimReportFormSchema,
        send: (report) => confirmAndReport(booking, report),
        success: 'Damage reported',
      };
  return useEvidenceForm(schema, {
    ...submission,
    defaultValues: { amountCents: '' },
    isVisible: !claim || claim.actions.includes('answer'),
  });
}
