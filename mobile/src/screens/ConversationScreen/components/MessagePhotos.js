import { View } from 'react-native';
import { KeptPicture } from '../../../components/photos/KeptPicture';
import { Picture, ProgressBar, Tappable } from '../../../components/ui';
import { useUploadProgress } from '../../../services/outbox';
import { useStyles } from '../ConversationScreen.styles';

// Its own shape, short of a sliver. Known before it loads, so the thread doesn't jump.
const shapeOf = ({ width, height }) => ({
  aspectRatio: Math.min(2, Math.max(0.75, width / height)),
});

export function SentPhoto({ photo, speaker, onPress }) {
  return (
    <Tappable label={`${speaker} sent a photo. Open it`} onPress={onPress}>
      <Picture uri={photo.cardUrl} style={[useStyles().photo, shapeOf(photo)]} />
    </Tappable>
  );
}

export function UnsentPhoto({ item }) {
  const styles = useStyles();
  const [photo] = item.photos;
  const progress = useUploadProgress(item);
  return (
    <View>
      <KeptPicture photo={photo} label="Your unsent photo" style={[styles.photo, shapeOf(photo)]} />
      {progress > 0 && !item.refusal && (
        <ProgressBar value={progress} label="Photo sent" style={styles.upload} />
      )}
    </View>
  );
}
