import { Image } from 'expo-image';
import { makeStyles } from '../../theme';

/** A photo, sized by `style`. Without a `label` it is decoration. */
export function Picture({ uri, label = '', style, ...props }) {
  // A private photo's link is signed anew each hour, but it stays the same picture.
  const cacheKey = uri?.split('?')[0];
  return (
    <Image
      source={uri ? { uri, cacheKey } : undefined}
      recyclingKey={cacheKey}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit="cover"
      draggable={false}
      style={[useStyles().picture, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({ picture: { backgroundColor: colors.raised } }));
