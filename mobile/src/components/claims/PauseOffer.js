import { useDamagedListingPause } from '../../hooks/useClaim';
import { Button, Notice, Row } from '../ui';

export function PauseOffer({ listingId }) {
  const pause = useDamagedListingPause(listingId);
  return (
    <Notice
      icon="construct-outline"
      title="Does it need repairs?"
      message="Pausing hides the trailer from search. Trips already booked stay."
    >
      <Row>
        <Button
          kind="link"
          compact
          title="Pause the trailer"
          busy={pause.busy}
          onPress={pause.run}
        />
      </Row>
    </Notice>
  );
}
