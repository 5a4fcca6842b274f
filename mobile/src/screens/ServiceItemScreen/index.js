import { useState } from 'react';
import { LoadedScreen, Screen, useGoBack } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useServiceItems } from '../../hooks/useMaintenance';
import { useOwnListing } from '../../hooks/useOwnListing';
import { newId } from '../../services/ids';
import { ServiceItemForm } from './ServiceItemForm';

const TITLE = 'Service';

/** Holds the item as it was on opening, so that a refetch can't unmount the form. */
function OpenedItem({ listing, items, params: { itemId, kind = null } }) {
  const goBack = useGoBack();
  const [item] = useState(() =>
    itemId === 'new'
      ? { id: newId(), isNew: true, kind, description: '', doneOn: listing.today }
      : items.find(({ id }) => id === itemId),
  );
  if (item) return <ServiceItemForm listing={listing} item={item} />;
  return (
    <Screen title={TITLE} closes>
      <EmptyState
        icon="build-outline"
        title="We can’t find this entry"
        message="Open it from the trailer’s service log."
        action={{ title: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

/** Edits the route's `itemId`, or with 'new' adds an item of the optional `kind`. */
export function ServiceItemScreen({ route: { params } }) {
  const listingQuery = useOwnListing(params.listingId);
  const itemsQuery = useServiceItems(params.listingId);
  return (
    <LoadedScreen query={listingQuery.data ? itemsQuery : listingQuery} title={TITLE} closes>
      {(items) => <OpenedItem listing={listingQuery.data} items={items} params={params} />}
    </LoadedScreen>
  );
}
