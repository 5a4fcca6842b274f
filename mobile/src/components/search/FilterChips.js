import { useNavigation } from '@react-navigation/native';
import { changeFilters } from '../../stores/search';
import { Chip } from '../ui';
import { SideScroller } from './SideScroller';

/** The active filters, each removed by a tap, then `children` and the offer to fit a vehicle. */
export function FilterChips({ search: { activeFilters, filters, vehicle }, children }) {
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
      {children}
      {!filters.fitsVehicle && (
        <Chip title="Fits my vehicle" icon="car-outline" onPress={fitVehicle} />
      )}
    </SideScroller>
  );
}
