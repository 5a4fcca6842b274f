import { countTripDays } from '@towfolk/domain/pricing';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { describeStay, TripSummary } from '../../../components/trips/TripSummary';
import { Button, Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

export function StaySummary({ checkout: { listing, stay, problem, openDates } }) {
  const now = useNow();
  const { title, photos, approxCity } = listing;
  return (
    <>
      <TripSummary
        booking={{ title, photo: photos[0] }}
        detail={stay ? describeStay({ ...stay, days: countTripDays(stay) }, now) : approxCity}
        trailing={
          stay && <Button kind="link" compact title="Edit" label="Edit dates" onPress={openDates} />
        }
      />
      {stay && <HandoverTimes trip={{ ...listing, ...stay }} />}
      {problem && <Notice tone="bad" message={problem.message} />}
    </>
  );
}
