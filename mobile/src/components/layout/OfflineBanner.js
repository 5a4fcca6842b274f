import { formatCount } from '@towfolk/domain/format';
import { createContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOutboxItems } from '../../services/outbox';
import { makeStyles, space } from '../../theme';
import { Icon, Row, Text } from '../ui';

/** How far the banner pushes screens down; they need it to tell where the keyboard meets them. */
export const BannerHeight = createContext(0);

export function OfflineBanner({ onLayout }) {
  const paddingTop = useSafeAreaInsets().top + space.sm;
  const waiting = useOutboxItems().filter(({ refusal }) => !refusal).length;
  const detail = waiting
    ? `${formatCount(waiting, 'item')} will send later.`
    : 'Showing what’s saved.';
  useAnnouncement('You’re offline.');
  return (
    <Row role="alert" onLayout={onLayout} style={[useStyles().banner, { paddingTop }]}>
      <Icon name="cloud-offline-outline" size={16} color="page" />
      <Text variant="label" color="page">{`You’re offline. ${detail}`}</Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.text },
}));
