import { IconButton, Row, Text } from '../ui';

/** A period's `title` with buttons that call `onStep(-1)` and `onStep(1)`. `unit` names them. */
export function PeriodStepper({ title, unit, onStep, children }) {
  return (
    <Row gap="xs">
      <Text variant="section" grow aria-live="polite">
        {title}
      </Text>
      {children}
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </Row>
  );
}
