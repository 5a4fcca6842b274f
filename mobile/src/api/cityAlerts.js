import { asViewer } from './client';

export const fetchCityAlerts = () => asViewer.get('/city-alerts');
export const addCityAlert = (city) => asViewer.post('/city-alerts', { city });
export const cancelCityAlert = (alertId) => asViewer.delete(`/city-alerts/${alertId}`);
