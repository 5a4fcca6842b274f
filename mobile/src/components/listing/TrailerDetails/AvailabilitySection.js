import { describeHandoverHours } from '@towfolk/domain/trips';
import { StyleSheet } from 'react-native';
import { useStayCheck } from '../../../hooks/useStayOffer';
import { space } from '../../../theme';
import { CalendarLegend, StayPicker } from '../../calendar';
import { Button, Card, Notice, Section } from '../../ui';

const LEGEND = { chosen: 'Your dates', blocked: 'Unavailable' };

/** `children` stand in for the calendar until `blocked` has loaded. */
export function AvailabilitySection({ listing, blocked, closedDays, picked, onPick, children }) {
  const { today, problem } = useStayCheck({ listing, blocked, closedDays, picked });
  const terms = [
    `Pickup and return: ${describeHandoverHours(listing)}`,
    listing.minDays > 1 && `${listing.minDays}-day minimum`,
  ];
  return (
    <Section
      title="Availability"
      hint={terms.filter(Boolean).join(' · ')}
      action={
        picked && (
          <Button
            title="Clear"
            label="Clear dates"
            kind="link"
            style={styles.clear}
            onPress={() => onPick(null)}
          />
        )
      }
    >
      {blocked ? (
        <Card style={styles.card}>
          <StayPicker
            today={today}
            blocked={blocked}
            closedDays={closedDays}
            value={picked}
            onChange={onPick}
          />
          {picked && !picked.endDate && (
            <Notice tone="brand" icon="calendar-outline" message="Now tap your return day." />
          )}
          {picked?.endDate && problem && <Notice tone="bad" message={problem.message} />}
          <CalendarLegend states={LEGEND} />
        </Card>
      ) : (
        children
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  // Appearing must not push the days out from under the finger.
  clear: { marginVertical: -space.sm },
});
