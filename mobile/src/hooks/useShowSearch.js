import { useNavigation } from '@react-navigation/native';
import { NO_FILTERS } from '@towfolk/domain/search';
import { changeFilters, useSearchStore } from '../stores/search';

/** Goes to Explore with a fresh set of filters. What the person drives still holds. */
export function useShowSearch() {
  const navigation = useNavigation();
  return (filters) => {
    const { fitsVehicle } = useSearchStore.getState().filters;
    changeFilters({ ...NO_FILTERS, fitsVehicle, ...filters });
    navigation.popTo('Tabs', { screen: 'Explore' });
  };
}
