import { TrailerThumb } from '../listing/TrailerThumb';
import { Column, Row, Text } from '../ui';

/** Names the trailer that a host's screen is about. `listing` may still be loading. */
export function OwnTrailerHeading({ listing, children }) {
  return (
    <Row gap="md">
      <TrailerThumb trailer={{ type: listing?.type, photoUrl: listing?.photos[0]?.thumbUrl }} />
      <Column grow gap="xxs">
        <Text variant="strong" numberOfLines={1}>
          {listing?.title || 'Your trailer'}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
