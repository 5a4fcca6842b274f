import { Column, ProgressBar, Text } from '../../../components/ui';
import { SHOTS } from '../shots';

const STEP_COUNT = SHOTS.length + 1;

export function StepHeading({ step = STEP_COUNT, title, message }) {
  const position = `Step ${step} of ${STEP_COUNT}`;
  return (
    <Column gap="lg">
      <ProgressBar value={step / STEP_COUNT} label={position} />
      <Column gap="sm">
        <Text variant="eyebrow" color="brandText">
          {position}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
    </Column>
  );
}
