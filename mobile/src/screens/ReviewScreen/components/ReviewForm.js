import { formatMoment } from '@towfolk/domain/format';
import { MAX_REVIEW_LENGTH } from '@towfolk/domain/reviews';
import { Field, SubmitFooter } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { reviewQuestion } from '../../../components/reviews/TripReviews';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Card, Notice, Text } from '../../../components/ui';
import { styles } from '../ReviewScreen.styles';
import { StarPicker } from './StarPicker';

const PROMPTS = {
  renter: 'How did it tow? Was it as described? How was the handover?',
  owner: 'Were they on time? Did the trailer come back as it left?',
};

export function ReviewForm({ booking, form, ...screen }) {
  const closing = formatMoment(booking.reviewBy, booking.timeZone);
  const footer = (
    <SubmitFooter
      title="Submit review"
      note="Reviews are public, and can’t be changed."
      busy={form.busy}
      onPress={form.submit}
    />
  );
  return (
    <Screen {...screen} footer={footer}>
      <TripSummary booking={booking} />
      <Card gap="sm" style={styles.question}>
        <Text variant="header" center role="heading" aria-level={2}>
          {reviewQuestion(booking)}
        </Text>
        <Field form={form} name="stars" as={StarPicker} />
      </Card>
      <Field
        form={form}
        name="text"
        label="Your review"
        placeholder={PROMPTS[booking.role]}
        limit={MAX_REVIEW_LENGTH}
        optional
        multiline
      />
      <Notice
        icon="eye-off-outline"
        title="Be frank"
        message={`${booking.otherPerson.name} can’t read it until you’ve both written one, or reviews close on ${closing}.`}
      />
    </Screen>
  );
}
