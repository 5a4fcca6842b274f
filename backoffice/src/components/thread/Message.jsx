import { Anchor, Badge, Box, Group, Text } from '@mantine/core';
import { previewOf } from '@towfolk/domain/chat';
import { buildMapUrl, findSharedPosition } from '@towfolk/domain/support';
import { formatDateAndTime } from '../../utils/format';
import { PhotoRow } from '../photos/PhotoRow';
import classes from './Thread.module.css';

export function Message({ message, people }) {
  const { kind, senderId, photo, sentAt } = message;
  if (kind === 'event') {
    return (
      <Text className={classes.event}>
        <b>{message.text}</b> <time dateTime={sentAt}>{formatDateAndTime(sentAt)}</time>
      </Text>
    );
  }
  const sender = message.senderName ?? people.find(({ id }) => id === senderId).name;
  const text = message.text || (!photo && previewOf(message));
  const sharedPosition = findSharedPosition(message.text);
  return (
    <div className={classes.message} data-side={senderId === people[0].id ? 'left' : 'right'}>
      <Text size="xs" c="dimmed" px={4}>
        <b>{sender}</b> · {formatDateAndTime(sentAt)}
      </Text>
      {photo && (
        <Box w={220}>
          <PhotoRow
            title={formatDateAndTime(sentAt)}
            items={[{ photo, label: `Photo from ${sender}` }]}
          />
        </Box>
      )}
      {text && (
        <div className={classes.bubble} data-kind={kind}>
          {text}
        </div>
      )}
      {sharedPosition && (
        <Anchor
          size="sm"
          px={4}
          href={buildMapUrl(sharedPosition)}
          target="_blank"
          rel="noreferrer"
        >
          Open the map
        </Anchor>
      )}
      {(message.masked || message.paymentReminder) && (
        <Group gap={4}>
          {message.masked && <Badge color="neutral">Contact details hidden in the app</Badge>}
          {message.paymentReminder && <Badge color="bad">Mentions paying outside Towfolk</Badge>}
        </Group>
      )}
    </div>
  );
}
