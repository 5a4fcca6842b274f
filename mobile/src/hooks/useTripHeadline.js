import { formatMoment, preventLineBreaks } from '@towfolk/domain/format';
import { inspectionDueIn } from '@towfolk/domain/inspections';
import { describeNextStep } from '@towfolk/domain/trips';
import { useHandover } from './useHandover';
import { useNow } from './useNow';

function describeHandoverStage(booking, { kind, stage }) {
  const other = booking.otherPerson.name;
  const outcome = kind === 'pickup' ? 'The trip starts' : 'The trailer counts as returned';
  const orBySilence = booking.autoConfirmAt
    ? `, or by itself on ${preventLineBreaks(formatMoment(booking.autoConfirmAt, booking.timeZone))}`
    : '';
  const steps = {
    sending: {
      title: `Your ${kind} record is on its way`,
      message: 'It’s saved on this phone, and sends whenever Towfolk is open and online.',
    },
    refused: {
      title: `Your ${kind} record wasn’t sent`,
      message: 'Nothing is lost. Open the inspection to fix it.',
    },
    toConfirm: {
      title: `Confirm the ${kind}`,
      message: `Look over the photos and the checklist. ${outcome} once you both confirm${orBySilence}.`,
    },
    awaitingOther: booking.autoConfirmAt
      ? {
          title: `Your ${kind} is recorded`,
          message: `No need to wait. ${outcome} once ${other} confirms${orBySilence}.`,
        }
      : {
          title: `${other} confirms next`,
          message: `Your part of the ${kind} is done. ${outcome} once they confirm.`,
        },
  };
  return steps[stage];
}

/** A trip's `{ title, message }`. Once a handover is recorded, finishing it outranks the countdown. */
export function useTripHeadline(booking) {
  const nextStep = describeNextStep(booking, useNow());
  const dueKind = inspectionDueIn(booking.status);
  const handover = useHandover(booking, dueKind ?? 'return');
  if (!dueKind || nextStep.outranksInspection) return nextStep;
  return describeHandoverStage(booking, handover) ?? nextStep;
}
