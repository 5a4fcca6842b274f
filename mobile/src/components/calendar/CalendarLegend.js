import { Row, Text } from '../ui';
import { DayNumber } from './DayCell';

/** `states` maps day states to what they mean here. A screen reader hears that on each day instead. */
export function CalendarLegend({ states }) {
  return (
    <Row wrap gap="lg" aria-hidden>
      {Object.entries(states).map(([state, meaning]) => (
        <Row key={state}>
          <DayNumber number={12} state={state} small />
          <Text variant="caption" color="muted">
            {meaning}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
