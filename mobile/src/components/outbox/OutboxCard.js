import { formatCount } from '@towfolk/domain/format';
import { useOnline } from '../../hooks/useOnline';
import { countUploaded, useUploadProgress } from '../../services/outbox';
import { askToDiscard } from '../../services/outbox/mending';
import { getSender, isDelivered } from '../../services/outbox/senders';
import { makeStyles, radius, size, space } from '../../theme';
import { KeptPicture } from '../photos/KeptPicture';
import { Button, Card, Column, IconDisc, IconLine, ListRow, Notice, ProgressBar, Row } from '../ui';
import { MendButtons } from './MendButtons';

const PHOTOS_SHOWN = 4;

function describeWait(item, online) {
  const { photos, attempts } = item;
  const uploaded = countUploaded(item);
  if (!online) return ['cloud-offline-outline', 'Saved on this phone. Sends when you’re online.'];
  if (attempts) return ['refresh', 'No answer yet. Trying again shortly.'];
  if (uploaded === photos.length) return ['cloud-upload-outline', 'Sending…'];
  return ['cloud-upload-outline', `${uploaded} of ${formatCount(photos.length, 'photo')} sent`];
}

function Waiting({ item }) {
  const online = useOnline();
  const progress = useUploadProgress(item);
  if (isDelivered(item)) return <IconLine icon="checkmark">Sent</IconLine>;
  const [icon, words] = describeWait(item, online);
  return (
    <>
      {item.photos.length > 0 && <ProgressBar value={progress} label="Photos sent" />}
      <Row spread gap="lg">
        <IconLine icon={icon}>{words}</IconLine>
        <Button kind="link" title="Discard" onPress={() => askToDiscard(item)} />
      </Row>
    </>
  );
}

function Thumbnails({ item: { photos, refusal } }) {
  const styles = useStyles();
  const shown = photos.filter(({ key }) => key && (!refusal?.photoKey || key === refusal.photoKey));
  if (!shown.length) return null;
  return (
    <Row>
      {shown.slice(0, PHOTOS_SHOWN).map((photo) => (
        <KeptPicture key={photo.key} photo={photo} style={styles.thumbnail} />
      ))}
    </Row>
  );
}

/** An unsent item: how far it has come, or why it was refused and what to do about it. */
export function OutboxCard({ item, onOpen }) {
  const { title, detail, refusal } = item;
  const styles = useStyles();
  const icon = <IconDisc name={getSender(item).icon} tone={refusal ? 'bad' : 'waiting'} />;
  return (
    <Card gap={null} style={styles.card}>
      <ListRow leading={icon} title={title} detail={detail} onPress={onOpen} />
      <Column gap="md">
        <Thumbnails item={item} />
        {refusal ? (
          <>
            <Notice tone="bad" title="Not sent" message={refusal.message} />
            <MendButtons item={item} />
          </>
        ) : (
          <Waiting item={item} />
        )}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  card: { paddingTop: space.xs },
  thumbnail: { width: size.button, height: size.button, borderRadius: radius.small },
}));
