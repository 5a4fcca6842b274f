import { PHOTO_SOURCE_NAMES } from '@towfolk/domain/inspections';
import { View } from 'react-native';
import { KeptPicture } from '../../../components/photos/KeptPicture';
import { Icon, Picture, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../InspectionScreen.styles';

function Tag({ style, children }) {
  return (
    <View style={[useStyles().tag, style]}>
      <Text variant="tag" color="onScrim" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {children}
      </Text>
    </View>
  );
}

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
      {photo.source && (
        <Tag style={tag ? styles.upperTag : styles.lowerTag}>
          {PHOTO_SOURCE_NAMES[photo.source]}
        </Tag>
      )}
      {tag && <Tag style={styles.lowerTag}>{tag}</Tag>}
      {icon && (
        <View style={styles.corner}>
          <Icon name={icon} size={14} color="onScrim" />
        </View>
      )}
    </Tappable>
  );
}
