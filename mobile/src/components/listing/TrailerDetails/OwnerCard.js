import { PersonSummary } from '../../account/PersonSummary';
import { PersonRating } from '../../reviews/PersonRating';
import { Button, Card, Rating } from '../../ui';

export function OwnerCard({ owner, preview, onMessage }) {
  const OwnerRating = preview ? Rating : PersonRating;
  return (
    <Card>
      <PersonSummary
        person={owner}
        title={`Hosted by ${owner.name}`}
        rating={owner.ratingCount > 0 && <OwnerRating of={owner} />}
      />
      {onMessage && (
        <Button
          title="Message owner"
          icon="chatbubble-outline"
          kind="secondary"
          compact
          onPress={onMessage}
        />
      )}
    </Card>
  );
}
