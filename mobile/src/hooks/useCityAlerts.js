import { useQuery } from '@tanstack/react-query';
import { addCityAlert, cancelCityAlert, fetchCityAlerts } from '../api/cityAlerts';
import { cityAlertKeys } from '../api/keys';
import { useViewer } from '../stores/session';
import { useAction } from './useAction';

const refreshes = [cityAlertKeys.subject];

export function useCityAlerts() {
  const viewer = useViewer();
  return useQuery({
    queryKey: cityAlertKeys.list(viewer?.id),
    queryFn: fetchCityAlerts,
    enabled: Boolean(viewer),
    select: ({ items }) => items,
  });
}

export const useCityAlertAddition = (city) => useAction(() => addCityAlert(city), { refreshes });

export const useCityAlertCancellation = (alertId) =>
  useAction(() => cancelCityAlert(alertId), { refreshes, success: 'Alert cancelled' });
