import { formatCount } from '@towfolk/domain/format';
import { countTripDays } from '@towfolk/domain/pricing';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Card, Divider, IconDisc, ListRow, Notice, Tappable } from '../../../components/ui';

export function StayCard({ listing, stay, problem, onChangeDates }) {
  const { title, photos, approxCity } = listing;
  const detail = stay ? `${approxCity} · ${formatCount(countTripDays(stay), 'day')}` : approxCity;
  return (
    <Card>
      <TripSummary booking={{ title, photo: photos[0] }} detail={detail} />
      <Divider />
      {stay ? (
        <Tappable accessibilityHint="Changes the dates" onPress={onChangeDates}>
          <HandoverTimes
            trip={{ ...listing, ...stay }}
            between={<IconDisc name="create-outline" size={36} />}
          />
        </Tappable>
      ) : (
        <ListRow icon="calendar-outline" title="Add your dates" onPress={onChangeDates} />
      )}
      {problem && <Notice tone="bad" message={problem.message} />}
    </Card>
  );
}
