import { useNavigation } from '@react-navigation/native';
import { describeDelivery } from '@towfolk/domain/delivery';
import { checkTow } from '@towfolk/domain/towing';
import { useShowSearch } from '../../hooks/useShowSearch';
import { useTowVehicle } from '../../stores/towVehicle';
import { SummaryCard } from '../towing/SummaryCard';

// Delivery doesn't help a load that is over the trailer's own capacity.
const isVehicleUnsuitable = (vehicle, listing) =>
  checkTow(vehicle, listing).checks.some(({ id, status }) => status === 'over' && id !== 'payload');

/**
 * Follows a failed tow check, with this host's delivery or else a search for hosts who deliver.
 * `onChoose` defaults to opening checkout for `stay`.
 */
export function DeliveryOffer({ listing, stay, onChoose }) {
  const navigation = useNavigation();
  const vehicle = useTowVehicle();
  const showSearch = useShowSearch();
  if (!vehicle || !isVehicleUnsuitable(vehicle, listing)) return null;
  if (!listing.delivery || listing.unbookableReason) {
    return (
      <SummaryCard
        icon="car"
        title="Find one that’s delivered"
        lines={['Some hosts bring the trailer to you, and collect it.']}
        onPress={() => showSearch({ type: listing.type, delivers: true, fitsVehicle: false })}
      />
    );
  }
  const openCheckout = () =>
    navigation.navigate('Checkout', { listingId: listing.id, ...stay, delivers: true });
  return (
    <SummaryCard
      icon="car"
      title="Have it delivered instead"
      lines={['The host brings it and collects it.', describeDelivery(listing.delivery)]}
      onPress={onChoose ?? openCheckout}
    />
  );
}
