import { StyleSheet, View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Icon, Picture, ProgressBar, Row, Tappable, Text } from '../ui';
import { KeptPicture } from './KeptPicture';

function Caption({ icon, children }) {
  return (
    <Row gap="xs" style={useStyles().pill}>
      <Icon name={icon} size={12} color="onScrim" />
      <Text variant="tag" color="onScrim" maxFontSizeMultiplier={1.2}>
        {children}
      </Text>
    </Row>
  );
}

/** One photo of a PhotoGrid, with how its upload is going. */
export function UploadTile({ photo, name, isCover, progress, failure, onEdit, onRetry }) {
  const styles = useStyles();
  const uri = photo.uri ?? (isCover ? photo.cardUrl : photo.thumbUrl);
  const canRetry = failure?.isTemporary;
  const isWaiting = !photo.id && !failure && progress === undefined;
  return (
    <View style={styles.tile}>
      <Tappable
        label={`Edit ${name}${isCover ? ', the cover' : ''}`}
        onPress={onEdit}
        style={styles.face}
      >
        {uri ? (
          <Picture uri={uri} style={StyleSheet.absoluteFill} />
        ) : (
          <KeptPicture photo={photo} style={StyleSheet.absoluteFill} />
        )}
        <Row spread>
          <View>{isCover && <Caption icon="star">Cover</Caption>}</View>
          <View style={styles.pill}>
            <Icon name="ellipsis-horizontal" size={14} color="onScrim" />
          </View>
        </Row>
        {isWaiting && <Caption icon="time-outline">Waiting</Caption>}
        {failure && !canRetry && <Caption icon="alert-circle">Unusable</Caption>}
      </Tappable>
      {!photo.id && progress !== undefined && (
        <View style={styles.strip}>
          <ProgressBar value={progress} label={`Uploading ${name}`} style={styles.progress} />
        </View>
      )}
      {canRetry && (
        <Tappable label={`Retry ${name}`} onPress={onRetry} style={[styles.strip, styles.retry]}>
          <Icon name="refresh" size={16} color="onScrim" />
          <Text variant="label" color="onScrim" maxFontSizeMultiplier={1.2}>
            Retry
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  face: { flex: 1, justifyContent: 'space-between', padding: space.sm },
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    backgroundColor: colors.scrim,
  },
  progress: { flex: 1 },
  retry: { minHeight: size.target },
}));
