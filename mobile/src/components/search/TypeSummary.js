import { describeUsualSize, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatFacts } from '@towfolk/domain/format';
import { Column, LimitedFontScale, Row, Text, TrailerDrawing } from '../ui';

/** A type's drawing, what it hauls and its usual size. `badge` stands beside its name. */
export function TypeSummary({ type, badge }) {
  const { name, hauls } = TRAILER_TYPES[type];
  const { length, payload } = describeUsualSize(type);
  return (
    <Row gap="md">
      <TrailerDrawing type={type} width="32%" />
      <LimitedFontScale>
        <Column grow gap="xxs">
          <Row wrap spread gap="xxs">
            <Text variant="section">{name}</Text>
            {badge}
          </Row>
          <Text variant="caption">{hauls}</Text>
          {length && (
            <Text variant="caption" color="muted">
              {formatFacts([length, payload])}
            </Text>
          )}
        </Column>
      </LimitedFontScale>
    </Row>
  );
}
