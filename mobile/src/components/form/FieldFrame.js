import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, IconLine, Row, Text } from '../ui';

/** Label above; error, or else hint, below. */
export function FieldFrame({ label, optional, hint, error, counter, grow, children }) {
  useAnnouncement(error);
  return (
    <Column gap="sm" grow={grow}>
      {label ? (
        <Row spread>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="caption" color="muted">
              Optional
            </Text>
          )}
        </Row>
      ) : null}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          <Column grow role={error ? 'alert' : undefined}>
            {error ? (
              <IconLine icon="alert-circle" color="bad">
                {error}
              </IconLine>
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </Column>
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}
