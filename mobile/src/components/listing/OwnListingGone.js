import { useNavigation } from '@react-navigation/native';
import { discardDraft } from '../../services/listingDrafts';
import { useListingDraft } from '../../stores/listingDrafts';
import { Screen } from '../layout';
import { EmptyState } from '../ui';

/** Replaces an owner's screen once its listing answers 404. */
export function OwnListingGone({ listingId }) {
  const navigation = useNavigation();
  const hasEdits = Boolean(useListingDraft(listingId));
  function openHostTab() {
    if (hasEdits) discardDraft(listingId);
    navigation.popTo('Tabs', { screen: 'Host' });
  }
  return (
    <Screen title="Your listing" closes>
      <EmptyState
        trailer="utility"
        title="This listing is gone"
        message={`It was deleted, perhaps on another phone${hasEdits ? ', so your changes can’t be saved' : ''}. Past trips are still under Trips.`}
        action={{ title: 'See your listings', onPress: openHostTab }}
      />
    </Screen>
  );
}
