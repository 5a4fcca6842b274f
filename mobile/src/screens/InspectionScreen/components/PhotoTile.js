import { View } from 'react-native';
import { KeptPicture } from '../../../components/photos/KeptPicture';
import { Icon, Picture, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../InspectionScreen.styles';

/** A photo from the server, or one that is still only on this phone. */
export function PhotoTile({ photo, tag, icon, ...button }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.tile} {...button}>
      {photo.key ? (
        <KeptPicture photo={photo} style={styles.fill} />
      ) : (
        <Picture uri={photo.cardUrl} style={styles.fill} />
      )}
      {tag && (
        <View style={styles.tag}>
          <Text variant="tag" color="onScrim" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {tag}
          </Text>
        </View>
      )}
      {icon && (
        <View style={styles.corner}>
          <Icon name={icon} size={14} color="onScrim" />
        </View>
      )}
    </Tappable>
  );
}
