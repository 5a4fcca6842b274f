import { formatCount, formatMonth } from '@towfolk/domain/format';
import { View } from 'react-native';
import { CounterpartAvatar } from '../../../components/chat/CounterpartAvatar';
import { Pending } from '../../../components/layout';
import { Button, Column, Rating, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/useOnline';
import { useStyles } from '../ConversationScreen.styles';

const SUPPORT_PROMISE = 'People answer seven days a week. We’ll notify you when we reply.';
const SAFETY_ADVICE = 'Keep messages and payment in Towfolk, so support can help if you need it.';

const Caption = (props) => <Text variant="caption" color="muted" center {...props} />;

function Record({ person }) {
  const joined = `Joined ${formatMonth(person.createdAt)}`;
  return (
    <Column align="center" gap="xxs">
      {person.ratingCount > 0 && <Rating of={person} />}
      <Text variant="label">
        {person.tripCount ? `${formatCount(person.tripCount, 'trip')} · ${joined}` : joined}
      </Text>
    </Column>
  );
}

function EarlierMessages({ query }) {
  if (!useOnline()) return <Caption>Earlier messages load when you’re back online.</Caption>;
  return (
    <Button
      kind="link"
      title={
        query.isFetchNextPageError ? 'Earlier messages didn’t load. Retry' : 'Earlier messages'
      }
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

/** What lies above the oldest message on the phone: more of them, or who this is. */
export function ThreadStart({ conversation, query }) {
  const styles = useStyles();
  const { otherPerson } = conversation;
  if (!query.data) return <Pending query={query} skeleton={[44, 66, 44]} />;
  if (query.hasNextPage) {
    return (
      <View style={styles.earlier}>
        <EarlierMessages query={query} />
      </View>
    );
  }
  return (
    <Column align="center" gap="sm" style={styles.opening}>
      <CounterpartAvatar conversation={conversation} size={64} />
      {otherPerson && <Record person={otherPerson} />}
      <Caption>{otherPerson ? SAFETY_ADVICE : SUPPORT_PROMISE}</Caption>
    </Column>
  );
}
