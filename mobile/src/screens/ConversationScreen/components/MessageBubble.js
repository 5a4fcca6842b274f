import { previewOf } from '@towfolk/domain/chat';
import { formatTime } from '@towfolk/domain/format';
import { splitAtMasks } from '@towfolk/domain/masking';
import { findSharedPosition } from '@towfolk/domain/support';
import { View } from 'react-native';
import { Bubble } from '../../../components/chat/Bubble';
import { MendButtons } from '../../../components/outbox/MendButtons';
import { Button, Column, Icon, IconLine, Notice, Row, Text } from '../../../components/ui';
import { counterpartName } from '../../../services/messages';
import { openDirections } from '../../../services/outsideApps';
import { useStyles } from '../ConversationScreen.styles';
import { SentPhoto, UnsentPhoto } from './MessagePhotos';

const MARKS = {
  queued: { icon: 'time-outline', label: 'Queued', color: 'muted' },
  sending: { icon: 'time-outline', label: 'Sending', color: 'muted' },
  sent: { icon: 'checkmark', label: 'Sent', color: 'muted' },
  read: { icon: 'checkmark-done', label: 'Read', color: 'good' },
};

const WHY_MASKED = {
  icon: 'eye-off-outline',
  message:
    'Phone numbers and e-mail addresses are hidden until a booking is accepted. It protects you both from scams.',
};

const PAYMENT_REMINDER = {
  tone: 'waiting',
  icon: 'shield-checkmark-outline',
  title: 'Payment happens only in Towfolk',
  message: 'Cash and payment apps aren’t allowed, and come with no refund or coverage.',
};

function Stamp({ row: { time, mark } }) {
  const look = MARKS[mark];
  return (
    <Row gap="xs">
      <Text variant="tag" color="muted">
        {formatTime(time)}
      </Text>
      {look && <Icon name={look.icon} size={14} color={look.color} />}
      {look && (
        <Text variant="tag" color={look.color}>
          {look.label}
        </Text>
      )}
    </Row>
  );
}

function Refusal({ item }) {
  const styles = useStyles();
  return (
    <Column gap="sm" align="flex-end" style={styles.refusal}>
      <Row role="alert" style={styles.refusal}>
        <IconLine icon="alert-circle" color="bad">{`Not sent. ${item.refusal.message}`}</IconLine>
      </Row>
      <MendButtons item={item} />
    </Column>
  );
}

function Words({ row: { message, mine, startsRun }, speaker }) {
  const styles = useStyles();
  const text = message.text || previewOf(message);
  const color = mine && !message.unsent ? 'onBrand' : 'text';
  return (
    <Bubble
      mine={mine}
      continues={!startsRun}
      accessible
      role="group"
      aria-label={`${speaker}: ${text}`}
      style={message.unsent && styles.unsentBubble}
    >
      <Text selectable color={color}>
        {splitAtMasks(text).map((part, index) =>
          index % 2 ? (
            <Text key={index} color={color} style={styles.hiddenPart}>
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
    </Bubble>
  );
}

export function MessageBubble({ row, conversation, onOpenPhoto }) {
  const styles = useStyles();
  const { message, mine, mark, startsRun, endsRun, endsMaskedRun } = row;
  const { photo, unsent, senderName } = message;
  const speaker = mine ? 'You' : (senderName ?? counterpartName(conversation));
  const hasUnsentPhoto = unsent?.photos.length > 0;
  const sharedPosition = !mine && findSharedPosition(message.text);
  const advice = [endsMaskedRun && WHY_MASKED, message.paymentReminder && PAYMENT_REMINDER];
  return (
    <Column
      gap="xs"
      align={mine ? 'flex-end' : 'flex-start'}
      style={startsRun ? styles.runStart : styles.message}
    >
      {startsRun && senderName ? (
        <Text variant="tag" color="muted">
          {senderName}
        </Text>
      ) : null}
      {photo && <SentPhoto photo={photo} speaker={speaker} onPress={() => onOpenPhoto(photo)} />}
      {hasUnsentPhoto && <UnsentPhoto item={unsent} />}
      {message.text || !(photo || hasUnsentPhoto) ? <Words row={row} speaker={speaker} /> : null}
      {sharedPosition && (
        <Button
          title="Directions"
          icon="navigate-outline"
          kind="secondary"
          compact
          onPress={() => openDirections(sharedPosition)}
        />
      )}
      {mark === 'refused' ? <Refusal item={unsent} /> : endsRun && <Stamp row={row} />}
      {advice.filter(Boolean).map((notice) => (
        <View key={notice.icon} style={styles.advice}>
          <Notice {...notice} />
        </View>
      ))}
    </Column>
  );
}
