import { drawTrailer } from '@towfolk/domain/drawings';
import { View } from 'react-native';
import { Drawing } from '../../../components/ui';
import { COLORS } from '../../../theme/colors';
import { useStyles } from '../AppearanceScreen.styles';

function MiniatureScreen({ scheme, style }) {
  const styles = useStyles();
  const { page, text, card } = COLORS[scheme];
  return (
    <View style={[styles.page, { backgroundColor: page }, style]}>
      <View style={[styles.heading, { backgroundColor: text }]} />
      {['dump', 'boat'].map((type) => (
        <View key={type} style={[styles.card, { backgroundColor: card }]}>
          <Drawing xml={drawTrailer(type, { scheme })} width="100%" aspectRatio={2} />
        </View>
      ))}
      <View style={styles.button} />
    </View>
  );
}

/** The app in miniature. System is half light and half dark. */
export function ThemePreview({ appearance, selected }) {
  const styles = useStyles();
  return (
    <View style={[styles.phone, selected && styles.selected]}>
      <MiniatureScreen scheme={appearance === 'dark' ? 'dark' : 'light'} />
      {appearance === 'system' && (
        <View style={styles.rightHalf}>
          <MiniatureScreen scheme="dark" style={styles.seenThroughHalf} />
        </View>
      )}
    </View>
  );
}
