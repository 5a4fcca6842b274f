import { useNavigation } from '@react-navigation/native';
import { changeFilters } from '../stores/search';

/** Goes to Explore with a `type` and any other `filters`. Filters that aren't the old type's still hold. */
export function useShowSearch() {
  const navigation = useNavigation();
  return (filters) => {
    changeFilters({ specs: {}, fitsLoad: false, ...filters });
    navigation.popTo('Tabs', { screen: 'Explore' });
  };
}
