import { formatReplyTime } from '@towfolk/domain/trips';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { space } from '../../../theme';
import { PersonSummary } from '../../account/PersonSummary';
import { PersonRating } from '../../reviews/PersonRating';
import { Button, Card, IconLine, Rating, Row } from '../../ui';

function BookingSpeed({ listing: { instantBook, usualReplyMinutes } }) {
  if (instantBook) {
    return (
      <IconLine icon="flash" iconColor="brandText">
        Instant book: no waiting
      </IconLine>
    );
  }
  const replyTime = formatReplyTime(usualReplyMinutes);
  return replyTime && <IconLine icon="time-outline">{replyTime}</IconLine>;
}

export function HostCard({ listing, preview, onMessage, onAskAssistant, reportButton }) {
  const { owner } = listing;
  const HostRating = preview ? Rating : PersonRating;
  const actionStyle = [styles.action, useIsNarrowLayout() && styles.stackedAction];
  const actions = [
    { title: 'Message owner', onPress: onMessage },
    { title: 'Ask assistant', onPress: onAskAssistant },
  ].filter(({ onPress }) => onPress);
  return (
    <Card gap="sm" style={styles.card}>
      <PersonSummary
        person={owner}
        title={`Hosted by ${owner.name}`}
        avatarSize={40}
        rating={owner.ratingCount > 0 && <HostRating of={owner} />}
      >
        <BookingSpeed listing={listing} />
      </PersonSummary>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button key={action.title} kind="secondary" compact style={actionStyle} {...action} />
          ))}
          {reportButton}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
  stackedAction: { minWidth: '60%' },
});
