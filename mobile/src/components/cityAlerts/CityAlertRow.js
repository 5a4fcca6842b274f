import { CITY_RADIUS_MI } from '@towfolk/domain/cityAlerts';
import { useCityAlertCancellation } from '../../hooks/useCityAlerts';
import { Button, ListRow } from '../ui';

export function CityAlertRow({ alert: { id, city } }) {
  const cancellation = useCityAlertCancellation(id);
  return (
    <ListRow
      title={`Alert on for ${city}`}
      detail={`We’ll tell you once, when a trailer is listed within ${CITY_RADIUS_MI} miles.`}
      trailing={
        <Button
          compact
          kind="secondary"
          title="Cancel"
          label={`Cancel the alert for ${city}`}
          busy={cancellation.busy}
          onPress={cancellation.run}
        />
      }
    />
  );
}
