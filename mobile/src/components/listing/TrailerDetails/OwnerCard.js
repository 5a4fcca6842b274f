import { formatCount } from '@towfolk/domain/format';
import { PersonRating } from '../../reviews/PersonRating';
import { Avatar, Button, Card, Column, IconLine, Rating, Row, Text } from '../../ui';

export function OwnerCard({ owner, preview, onMessage }) {
  const record = owner.tripCount
    ? formatCount(owner.tripCount, 'trip')
    : `Joined ${owner.createdAt.slice(0, 4)}`;
  return (
    <Card>
      <Row gap="md">
        <Avatar person={owner} />
        <Column grow gap="xxs">
          <Text variant="strong">{`Hosted by ${owner.name}`}</Text>
          <IconLine
            icon={owner.verified ? 'shield-checkmark' : 'person-outline'}
            iconColor={owner.verified ? 'good' : 'muted'}
          >
            {owner.verified ? `ID verified · ${record}` : record}
          </IconLine>
        </Column>
        {owner.ratingCount > 0 && (preview ? <Rating of={owner} /> : <PersonRating of={owner} />)}
      </Row>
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
