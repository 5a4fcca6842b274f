import { formatReplyTime } from '@towfolk/domain/trips';
import { PersonSummary } from '../../account/PersonSummary';
import { PersonRating } from '../../reviews/PersonRating';
import { Button, Card, IconLine, Rating } from '../../ui';

function BookingSpeed({ listing: { instantBook, usualReplyMinutes } }) {
  if (instantBook) {
    return (
      <IconLine icon="flash" iconColor="brandText">
        Instant book: no waiting for an answer
      </IconLine>
    );
  }
  const replyTime = formatReplyTime(usualReplyMinutes);
  return replyTime && <IconLine icon="time-outline">{replyTime}</IconLine>;
}

export function OwnerCard({ listing, preview, onMessage }) {
  const { owner } = listing;
  const OwnerRating = preview ? Rating : PersonRating;
  return (
    <Card>
      <PersonSummary
        person={owner}
        title={`Hosted by ${owner.name}`}
        rating={owner.ratingCount > 0 && <OwnerRating of={owner} />}
      />
      <BookingSpeed listing={listing} />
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
