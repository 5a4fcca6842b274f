import { inspectionDueIn } from '@towfolk/domain/inspections';
import { describeNextStep, statusLabel } from '@towfolk/domain/trips';
import { Column, IconDisc, Row, Text } from '../../../components/ui';
import { useHandover } from '../../../hooks/useHandover';
import { useNow } from '../../../hooks/useNow';

function Step({ icon, tone, title, message }) {
  return (
    <Row gap="md" align="flex-start">
      <IconDisc name={icon} tone={tone} />
      <Column grow gap="xxs">
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

/** Once a handover is recorded, finishing it matters more than the countdown. */
function HandoverStep({ booking, kind, countdown }) {
  const other = booking.otherPerson.name;
  const outcome = kind === 'pickup' ? 'The trip starts' : 'The trailer counts as returned';
  const steps = {
    sending: {
      icon: 'cloud-upload',
      tone: 'waiting',
      title: `Your ${kind} record is on its way`,
      message: 'It’s saved on this phone, and sends whenever Towfolk is open and online.',
    },
    refused: {
      icon: 'alert',
      tone: 'bad',
      title: `Your ${kind} record wasn’t sent`,
      message: 'Nothing is lost. Open the inspection to fix it.',
    },
    toConfirm: {
      icon: 'camera',
      title: `Confirm the ${kind}`,
      message: `Look over the photos and the checklist. ${outcome} once you both confirm.`,
    },
    awaitingOther: {
      icon: 'hourglass',
      tone: 'waiting',
      title: `${other} confirms next`,
      message: `Your part of the ${kind} is done. ${outcome} once they confirm.`,
    },
  };
  const { stage } = useHandover(booking, kind);
  return <Step {...(steps[stage] ?? countdown)} />;
}

export function WhatIsNext({ booking }) {
  const countdown = { tone: statusLabel(booking).tone, ...describeNextStep(booking, useNow()) };
  const kind = !countdown.outranksInspection && inspectionDueIn(booking.status);
  return kind ? <HandoverStep {...{ booking, kind, countdown }} /> : <Step {...countdown} />;
}
