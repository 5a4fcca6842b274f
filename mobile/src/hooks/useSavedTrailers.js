import { useQuery } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { fetchSavedIds, fetchSavedTrailers, saveTrailer, unsaveTrailer } from '../api/saved';
import { useViewer } from '../stores/session';
import { useAction } from './useAction';
import { useOnceSignedIn } from './useOnceSignedIn';
import { usePagedQuery } from './usePagedQuery';

export const useSavedTrailers = () => usePagedQuery(['saved', 'list'], fetchSavedTrailers);

/** Whether a trailer is saved, and the switch. A guest signs in first, and then it is saved. */
export function useSaveSwitch(listingId) {
  const onceSignedIn = useOnceSignedIn();
  const viewer = useViewer();
  const { data } = useQuery({
    queryKey: ['saved', 'ids', viewer?.id],
    queryFn: fetchSavedIds,
    enabled: Boolean(viewer),
  });
  // The heart answers the tap at once, and goes back if the server refuses.
  const [wish, setWish] = useState({});
  const change = useAction(
    (wanted) => {
      setWish({ [listingId]: wanted });
      return wanted ? saveTrailer(listingId) : unsaveTrailer(listingId);
    },
    { refreshes: ['saved'] },
  );
  const saved = (change.busy ? wish[listingId] : null) ?? Boolean(data?.ids.includes(listingId));

  function toggle() {
    selectionAsync();
    onceSignedIn(() => change.run(!saved));
  }

  return { saved, toggle };
}
