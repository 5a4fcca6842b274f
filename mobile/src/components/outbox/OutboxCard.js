import { formatCount } from '@towfolk/domain/format';
import { useOnline } from '../../hooks/useOnline';
import { countUploaded, useUploadProgress } from '../../services/outbox';
import { askToDiscard } from '../../services/outbox/mending';
import { SENDERS } from '../../services/outbox/senders';
import { makeStyles, radius, size } from '../../theme';
import { KeptPicture } from '../photos/KeptPicture';
import { Button, Card, IconDisc, IconLine, Notice, ProgressBar, Row, Titled } from '../ui';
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
  const [icon, words] = describeWait(item, online);
  return (
    <>
      {item.photos.length > 0 && <ProgressBar value={progress} label="Photos sent" />}
      <IconLine icon={icon}>{words}</IconLine>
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
  const open = onOpen && <Button compact kind="secondary" title="Open" onPress={onOpen} />;
  return (
    <Card>
      <Row gap="md">
        <IconDisc name={SENDERS[item.kind].icon} tone={refusal ? 'bad' : 'waiting'} />
        <Titled title={title} detail={detail} />
      </Row>
      <Thumbnails item={item} />
      {refusal ? (
        <>
          <Notice tone="bad" title="Not sent" message={refusal.message} />
          <MendButtons item={item}>{open}</MendButtons>
        </>
      ) : (
        <>
          <Waiting item={item} />
          {open && (
            <Row>
              {open}
              <Button compact kind="secondary" title="Discard" onPress={() => askToDiscard(item)} />
            </Row>
          )}
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  thumbnail: { width: size.button, height: size.button, borderRadius: radius.small },
}));
