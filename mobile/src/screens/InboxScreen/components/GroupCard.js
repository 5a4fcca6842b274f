import { useNavigation } from '@react-navigation/native';
import { SUPPORT_NAME } from '@towfolk/domain/chat';
import { ThreadRow } from '../../../components/chat/ThreadRow';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { BrandMark, Column, ListRow, Row, RowGroup, Text } from '../../../components/ui';
import { useStyles } from '../InboxScreen.styles';

function eyebrowOf({ trailer, role }) {
  if (!trailer) return 'Seven days a week';
  return role === 'owner' ? 'Your trailer' : trailer.approxCity;
}

/** A trailer, or support, with its latest conversations. */
export function GroupCard({ group }) {
  const { id, trailer, conversations, threadCount, unreadCount } = group;
  const navigation = useNavigation();
  const hiddenUnread = conversations.reduce((left, one) => left - one.unreadCount, unreadCount);
  return (
    <RowGroup>
      <Row gap="md" style={useStyles().groupHeading}>
        <Column grow gap="xxs">
          <Text variant="eyebrow" color="brandText" numberOfLines={1}>
            {eyebrowOf(group)}
          </Text>
          <Text variant="section" role="heading" aria-level={2} numberOfLines={2}>
            {trailer?.title ?? SUPPORT_NAME}
          </Text>
        </Column>
        {trailer ? <TrailerThumb trailer={trailer} /> : <BrandMark />}
      </Row>
      {conversations.map((conversation) => (
        <ThreadRow key={conversation.id} conversation={conversation} />
      ))}
      {threadCount > conversations.length && (
        <ListRow
          title={`All ${threadCount} conversations`}
          detail={hiddenUnread > 0 && `${hiddenUnread} more unread`}
          onPress={() => navigation.navigate('InboxGroup', { groupId: id })}
        />
      )}
    </RowGroup>
  );
}
