import { useNavigation } from '@react-navigation/native';
import { Chip, IconButton, Row } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';

function MapButton({ onPress }) {
  return useIsNarrowLayout() ? (
    <IconButton label="Map" icon="map-outline" onPress={onPress} />
  ) : (
    <Chip title="Map" icon="map-outline" onPress={onPress} />
  );
}

export function HeaderActions({ hasPlace }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <IconButton
        label="Saved trailers"
        icon="heart-outline"
        onPress={() => navigation.navigate('SavedTrailers')}
      />
      {hasPlace && <MapButton onPress={() => navigation.navigate('ExploreMap')} />}
    </Row>
  );
}
