import { formatCount } from '@towfolk/domain/format';
import { countTripDays } from '@towfolk/domain/pricing';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Badge, Card, Divider, ListRow, Notice, Tappable } from '../../../components/ui';

export function StayCard({ listing, stay, problem, onChangeDates }) {
  const { title, photos, owner, approxCity } = listing;
  return (
    <Card>
      <TripSummary booking={{ title, photo: photos[0] }} detail={`${owner.name} · ${approxCity}`} />
      <Divider />
      {stay ? (
        <Tappable accessibilityHint="Changes the dates" onPress={onChangeDates}>
          <HandoverTimes
            trip={{ ...listing, ...stay }}
            between={
              <Badge tone="brand" icon="pencil" label={formatCount(countTripDays(stay), 'day')} />
            }
          />
        </Tappable>
      ) : (
        <ListRow icon="calendar-outline" title="Add your dates" onPress={onChangeDates} />
      )}
      {problem && <Notice tone="bad" message={problem.message} />}
    </Card>
  );
}
