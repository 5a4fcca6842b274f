import { useNavigation } from '@react-navigation/native';
import { changeFilters } from '../../stores/search';
import { Chip } from '../ui';
import { SideScroller } from './SideScroller';

/** The active filters, each removed by a tap, and then two ways to narrow the search. */
export function FilterChips({ search: { activeFilters, filters, vehicle } }) {
  const navigation = useNavigation();
  function fitVehicle() {
    changeFilters({ fitsVehicle: true });
    if (!vehicle) navigation.navigate('TowVehicle');
  }
  return (
    <SideScroller>
      {activeFilters.map(({ label, without }) => (
        <Chip
          key={label}
          title={label}
          label={`Remove filter: ${label}`}
          trailingIcon="close"
          selected
          onPress={() => changeFilters(without)}
        />
      ))}
      <Chip
        title="Help me choose"
        icon="compass-outline"
        onPress={() => navigation.navigate('TypeGuide')}
      />
      {!filters.fitsVehicle && (
        <Chip title="Fits my vehicle" icon="car-outline" onPress={fitVehicle} />
      )}
    </SideScroller>
  );
}
