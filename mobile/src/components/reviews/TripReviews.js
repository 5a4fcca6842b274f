import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@towfolk/domain/format';
import { useTripReviews } from '../../hooks/useReviews';
import { TimeLeft } from '../trips/TimeLeft';
import { Button, Card, IconDisc, IconLine, Row, Section, Titled } from '../ui';
import { ReviewCard } from './ReviewCard';

export const reviewQuestion = ({ role, otherPerson }) =>
  role === 'renter' ? 'How was the trailer?' : `How was ${otherPerson.name} as a renter?`;

const closingOf = ({ reviewBy, timeZone }) => formatMoment(reviewBy, timeZone);

function Invitation({ booking, theirsWritten }) {
  const navigation = useNavigation();
  const detail = theirsWritten
    ? `${booking.otherPerson.name} has reviewed you. Write yours to read it.`
    : 'Neither of you sees the other’s review until both are in.';
  return (
    <Card>
      <Row gap="md">
        <IconDisc name="star" />
        <Titled title={reviewQuestion(booking)} detail={detail} />
      </Row>
      <Button
        kind={booking.actions.includes('payBalance') ? 'secondary' : 'primary'}
        title="Write a review"
        onPress={() => navigation.navigate('Review', { bookingId: booking.id })}
      />
    </Card>
  );
}

function CompletedTripReviews({ booking }) {
  const { mine, theirs, theirsWritten } = useTripReviews(booking.id).data ?? {};
  const canWrite = booking.actions.includes('review');
  if (!canWrite && !mine && !theirs) return null;
  return (
    <Section title="Reviews" action={canWrite && <TimeLeft until={booking.reviewBy} />}>
      {canWrite && <Invitation booking={booking} theirsWritten={theirsWritten} />}
      {theirs && <ReviewCard review={theirs} />}
      {mine && (
        <ReviewCard review={mine} title="Your review">
          {!mine.published && booking.reviewBy && (
            <IconLine icon="eye-off-outline">
              {`Hidden until ${booking.otherPerson.name} writes one too, or ${closingOf(booking)}.`}
            </IconLine>
          )}
        </ReviewCard>
      )}
    </Section>
  );
}

/** Trip detail's section. Nothing until the trip is completed. */
export const TripReviews = ({ booking }) =>
  booking.status === 'completed' ? <CompletedTripReviews booking={booking} /> : null;
