import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function OfflineBanner() {
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <Row role="alert" style={[useStyles().banner, { paddingTop }]}>
      <Icon name="cloud-offline-outline" size={16} color="page" />
      <Text variant="label" color="page">
        You’re offline. Showing what’s saved.
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.text },
}));
