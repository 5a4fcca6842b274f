import { countTripDays } from '@towfolk/domain/pricing';
import { SlotPicker } from '../../../components/calendar';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { describeStay, TripSummary } from '../../../components/trips/TripSummary';
import { Button, Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

function StayTimes({ checkout: { listing, choices, quoteQuery, changeChoices } }) {
  // The previous quote shows while the next loads, with the tapped time already selected.
  const { data: quote } = quoteQuery;
  if (!quote) return null;
  const trip = { ...listing, ...quote, pickupTime: choices.pickupTime ?? quote.pickupTime };
  const hasChoice = quote.pickupTimes.length > 1 || quote.returnTimes.length > 1;
  return (
    <>
      {hasChoice ? (
        <SlotPicker quote={trip} onChange={changeChoices} />
      ) : (
        <HandoverTimes trip={trip} />
      )}
      {quote.instantObstacle && <Notice tone="waiting" message={quote.instantObstacle.message} />}
    </>
  );
}

export function StaySummary({ checkout }) {
  const { listing, stay, problem, openDates } = checkout;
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
      {stay && !problem && <StayTimes checkout={checkout} />}
      {problem && <Notice tone="bad" message={problem.message} />}
    </>
  );
}
