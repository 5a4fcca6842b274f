import { Column, Row } from './Stack';
import { Text } from './Text';

export function Section({ title, hint, action, children }) {
  return (
    <Column gap="md">
      <Row>
        <Column grow gap="xxs">
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
