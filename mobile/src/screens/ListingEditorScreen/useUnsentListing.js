import { useEffect, useMemo } from 'react';
import { useListingDefaults } from '../../hooks/useOwnListing';
import { getUnsentListing } from '../../services/listingDrafts';
import { updateListingDraft, useListingDraft } from '../../stores/listingDrafts';

/** What a listing that exists only on the phone starts as, or null if the server has it. */
export function useUnsentListing(id) {
  const { unsent = false, defaults } = useListingDraft(id) ?? {};
  const latestDefaults = useListingDefaults({ enabled: unsent }).data?.fields;
  // The draft keeps them, so that a save sends exactly what the editor showed.
  useEffect(() => {
    if (!latestDefaults) return;
    updateListingDraft(id, (draft) =>
      draft?.unsent ? { ...draft, defaults: latestDefaults } : draft,
    );
  }, [id, latestDefaults]);
  return useMemo(() => (unsent ? getUnsentListing(defaults) : null), [unsent, defaults]);
}
