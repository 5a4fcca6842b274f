import { useNavigation } from '@react-navigation/native';
import { changeFilters } from '../../stores/search';
import { Chip } from '../ui';
import { SideScroller } from './SideScroller';

/** The active filters, each removed by a tap, then `children` and the offer to fit a vehicle. */
export function FilterChips({ search: { activeFilters, filters, vehicle }, children }) {
  const navigation = useNavigation();
  function fitVehicle() {
    if (vehicle) changeFilters({ fitsVehicle: true });
    else navigation.navigate('TowVehicle', { enablesFilter: true });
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
      {!filters.fitsVehicle && !vehicle?.hasNoHitch && (
        <Chip title="Fits my vehicle" icon="car-outline" onPress={fitVehicle} />
      )}
    </SideScroller>
  );
}
