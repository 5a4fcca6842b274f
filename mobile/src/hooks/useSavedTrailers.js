import { useQuery } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { savedKeys } from '../api/keys';
import { fetchSavedIds, fetchSavedTrailers, saveTrailer, unsaveTrailer } from '../api/saved';
import { useViewer } from '../stores/session';
import { useAction } from './useAction';
import { useOnceSignedIn } from './useOnceSignedIn';
import { usePagedQuery } from './usePagedQuery';

export const useSavedTrailers = (dates) =>
  usePagedQuery(dates ? [...savedKeys.list, dates] : savedKeys.list, (cursor) =>
    fetchSavedTrailers({ ...dates, cursor }),
  );

export function useSavedIds() {
  const viewer = useViewer();
  const { data } = useQuery({
    queryKey: savedKeys.ids(viewer?.id),
    queryFn: fetchSavedIds,
    enabled: Boolean(viewer),
  });
  return data?.ids ?? [];
}

/** Whether a trailer is saved, and the switch. A guest signs in first, and then it is saved. */
export function useSaveSwitch(listingId) {
  const onceSignedIn = useOnceSignedIn();
  const savedIds = useSavedIds();
  // The heart answers the tap at once, and goes back if the server refuses.
  const [wish, setWish] = useState({});
  const change = useAction(
    (wanted) => {
      setWish({ [listingId]: wanted });
      return wanted ? saveTrailer(listingId) : unsaveTrailer(listingId);
    },
    { refreshes: [savedKeys.subject] },
  );
  const saved = (change.busy ? wish[listingId] : null) ?? savedIds.includes(listingId);

  function toggle() {
    selectionAsync();
    onceSignedIn(() => change.run(!saved));
  }

  return { saved, toggle };
}
