import { useCityAlertAddition } from '../../hooks/useCityAlerts';
import { useOnceSignedIn } from '../../hooks/useOnceSignedIn';
import { Button } from '../ui';

/** `city` is a label such as "Boise, ID". A guest signs in first. */
export function CityAlertButton({ city }) {
  const onceSignedIn = useOnceSignedIn();
  const addition = useCityAlertAddition(city);
  return (
    <Button
      icon="notifications-outline"
      title="Tell me when one is listed"
      busy={addition.busy}
      onPress={() => onceSignedIn(addition.run)}
    />
  );
}
