import { Badge, Group, Stack, Text } from '@mantine/core';
import { formatCount, formatMoment } from '@towfolk/domain/format';
import { formatParty } from '@towfolk/domain/staff';
import { removeReviewText } from '../../api/trips';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { Panel, Quote } from '../../components/ui';
import { joinDetails } from '../../utils/format';
import { nameActor } from '../../components/trips/actors';

const REMOVAL_REASONS = {
  Abusive: 'Your review was abusive or threatening, which our terms don’t allow.',
  'Private details': 'Your review made someone’s private details public.',
};

const RemoveTextButton = ({ review: { id, authorRole }, author }) => (
  <ReasonDialog
    danger
    label="Remove text"
    button={{ size: 'sm', 'aria-label': `Remove text of the ${formatParty(authorRole)}’s review` }}
    title="Remove this review’s text?"
    explanation="Its stars stay, so no rating changes. This can’t be undone."
    readers={`${author.name} gets this in the app and by e-mail.`}
    usualReasons={REMOVAL_REASONS}
    confirm="Remove the text"
    save={(removal) => removeReviewText(id, removal)}
    done="The review’s text is removed."
  />
);

const Review = ({ trip, review }) => (
  <Stack gap="xs">
    <Group wrap="nowrap" gap="xs">
      <Stack gap={0} flex={1}>
        <Text fw={600}>{nameActor(trip, review.authorRole)}</Text>
        <Text size="sm" c="dimmed">
          {joinDetails(
            formatCount(review.stars, 'star'),
            formatMoment(review.createdAt, trip.timeZone),
          )}
        </Text>
      </Stack>
      {!review.published && <Badge color="waiting">Not published yet</Badge>}
      {review.text && <RemoveTextButton review={review} author={trip[review.authorRole]} />}
    </Group>
    {review.text && <Quote>{review.text}</Quote>}
  </Stack>
);

export const ReviewsPanel = ({ trip }) => (
  <Panel title="Reviews">
    {trip.reviews.map((review) => (
      <Review key={review.id} trip={trip} review={review} />
    ))}
  </Panel>
);
