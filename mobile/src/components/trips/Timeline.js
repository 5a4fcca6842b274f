import { listTimelineSteps } from '@towfolk/domain/trips';
import { View } from 'react-native';
import { makeStyles, size, space } from '../../theme';
import { Card, Column, Icon, Row, Section, Text } from '../ui';

const MARK_SIZE = 22;

const MARKS = {
  done: { name: 'checkmark-circle', color: 'good' },
  setback: { name: 'alert-circle', color: 'bad' },
  next: { name: 'radio-button-on', color: 'brandText' },
  later: { name: 'ellipse-outline', color: 'outline' },
};

export function Timeline({ booking }) {
  const styles = useStyles();
  const steps = listTimelineSteps(booking);
  return (
    <Section title="Timeline">
      <Card gap={null} role="list">
        {steps.map(({ title, detail, state }, index) => {
          const next = steps[index + 1];
          return (
            <Row key={index} role="listitem" gap="md" align="stretch">
              <Column align="center" style={styles.rail}>
                <Icon size={MARK_SIZE} {...MARKS[state]} />
                {next && (
                  <View style={[styles.railLine, next.state === 'done' && styles.railLineDone]} />
                )}
              </Column>
              <Column grow style={next && styles.stepWithNext}>
                <Text variant="strong" color={state === 'later' ? 'muted' : 'text'}>
                  {state === 'next' ? `Next: ${title}` : title}
                </Text>
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { width: MARK_SIZE },
  railLine: { flex: 1, width: 2 * size.line, backgroundColor: colors.line },
  railLineDone: { backgroundColor: colors.good },
  stepWithNext: { paddingBottom: space.lg },
}));
