import { useNavigation } from '@react-navigation/native';
import { CityAlertButton } from '../../../components/cityAlerts/CityAlertButton';
import { CityAlertRow } from '../../../components/cityAlerts/CityAlertRow';
import { Button, Column, RowGroup } from '../../../components/ui';
import { useCityAlerts } from '../../../hooks/useCityAlerts';
import { styles } from '../ExploreScreen.styles';

export function EmptyCityActions({ place }) {
  const navigation = useNavigation();
  const city = `${place.city}, ${place.state}`;
  const alert = useCityAlerts().data?.find((candidate) => candidate.city === city);
  return (
    <Column gap="sm" style={styles.emptyCityActions}>
      {alert ? (
        <RowGroup>
          <CityAlertRow alert={alert} />
        </RowGroup>
      ) : (
        <CityAlertButton city={city} />
      )}
      <Button kind="secondary" title="List yours" onPress={() => navigation.navigate('Host')} />
    </Column>
  );
}
