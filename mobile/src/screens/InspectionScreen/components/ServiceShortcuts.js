import { useNavigation } from '@react-navigation/native';
import { listChecklistItems } from '@towfolk/domain/inspections';
import { describeFailedCheck, listFailedChecks } from '@towfolk/domain/maintenance';
import { Button, ListRow, RowGroup, Section } from '../../../components/ui';
import { useTripServiceItemCreation, useTripServiceItems } from '../../../hooks/useMaintenance';

function ProblemRow({ booking: { id: bookingId, listingId }, check }) {
  const navigation = useNavigation();
  const isAdded = useTripServiceItems(bookingId).data?.items.some(
    ({ checkId }) => checkId === check.id,
  );
  const addition = useTripServiceItemCreation(bookingId, check.id);
  if (isAdded) {
    return (
      <ListRow
        title={describeFailedCheck(check)}
        detail="In your service log"
        onPress={() => navigation.navigate('Upkeep', { listingId })}
      />
    );
  }
  const button = (
    <Button
      compact
      kind="secondary"
      icon="add"
      title="Add"
      label={`Add to the service log: ${check.label}`}
      busy={addition.busy}
      onPress={addition.run}
    />
  );
  return <ListRow title={describeFailedCheck(check)} trailing={button} />;
}

/** Lets the host turn each problem of a stored return inspection into a service item. */
export function ServiceShortcuts({ booking, inspection }) {
  if (booking.role !== 'owner' || inspection?.kind !== 'return') return null;
  const checks = listFailedChecks(inspection, listChecklistItems(booking));
  if (checks.length === 0) return null;
  return (
    <Section title="Add to your service log" hint="Only you see it.">
      <RowGroup>
        {checks.map((check) => (
          <ProblemRow key={check.id} booking={booking} check={check} />
        ))}
      </RowGroup>
    </Section>
  );
}
