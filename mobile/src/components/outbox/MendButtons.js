import { useAction } from '../../hooks/useAction';
import { mendItem } from '../../services/outbox';
import { askToDiscard, retakeRefusedPhoto } from '../../services/outbox/mending';
import { Button, Row } from '../ui';

/** The ways out for an item that the server refused for good. */
export function MendButtons({ item }) {
  const photoWasRefused = Boolean(item.refusal.photoKey);
  const mend = useAction(() => (photoWasRefused ? retakeRefusedPhoto(item) : mendItem(item.id)));
  return (
    <Row wrap>
      <Button
        compact
        kind="secondary"
        icon={photoWasRefused ? 'camera-outline' : 'refresh'}
        title={photoWasRefused ? 'Retake photo' : 'Try again'}
        onPress={mend.run}
      />
      <Button compact kind="danger" title="Discard" onPress={() => askToDiscard(item)} />
    </Row>
  );
}
