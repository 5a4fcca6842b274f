import { useNavigation } from '@react-navigation/native';
import { CITY_RADIUS_MI } from '@towfolk/domain/cityAlerts';
import { CityAlertButton } from '../../components/cityAlerts/CityAlertButton';
import { CityAlertRow } from '../../components/cityAlerts/CityAlertRow';
import { LoadedScreen, Screen } from '../../components/layout';
import { EmptyState, RowGroup } from '../../components/ui';
import { useCityAlerts } from '../../hooks/useCityAlerts';

const TITLE = 'City alerts';

function AlertList({ alerts, offeredCity }) {
  const navigation = useNavigation();
  const isOffering = Boolean(offeredCity) && alerts.every(({ city }) => city !== offeredCity);
  return (
    <Screen title={TITLE}>
      {isOffering && (
        <>
          <EmptyState
            trailer="utility"
            title={`Need a trailer in ${offeredCity}?`}
            message={`Get one notification when a trailer is listed within ${CITY_RADIUS_MI} miles.`}
          />
          <CityAlertButton city={offeredCity} />
        </>
      )}
      {alerts.length > 0 && (
        <RowGroup>
          {alerts.map((alert) => (
            <CityAlertRow key={alert.id} alert={alert} />
          ))}
        </RowGroup>
      )}
      {!isOffering && alerts.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          title="No city alerts"
          message="When a search finds no trailers in a city, you can ask us to tell you when one is listed."
          action={{
            title: 'Find a trailer',
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      )}
    </Screen>
  );
}

/** An empty city's web page opens it with that `city`. */
export function CityAlertsScreen({ route }) {
  return (
    <LoadedScreen query={useCityAlerts()} title={TITLE} skeleton={[80, 80]}>
      {(alerts) => <AlertList alerts={alerts} offeredCity={route.params?.city} />}
    </LoadedScreen>
  );
}
