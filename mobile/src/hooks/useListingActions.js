import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { hostingKeys, listingKeys, searchKeys } from '../api/keys';
import {
  applyHoursToAllListings,
  deleteListing,
  duplicateListing,
  pauseListing,
  publishListing,
} from '../api/ownListings';
import { TripRows } from '../components/schedule/TripRows';
import { newId } from '../services/ids';
import { discardDraft } from '../services/listingDrafts';
import { shareTrailer } from '../services/shareTrailer';
import { showSuccess } from '../services/toasts';
import { answerQuestion, confirm } from '../stores/question';
import { useAction } from './useAction';

export const LISTING_SUBJECTS = [hostingKeys.subject, listingKeys.subject, searchKeys.subject];

/** What an owner can do to a whole listing. `onRemoved` runs once one is deleted. */
export function useListingActions({ onRemoved } = {}) {
  const navigation = useNavigation();
  const refreshes = LISTING_SUBJECTS;
  // A copy's id lasts until it is answered, so that trying again makes no second copy.
  const copyIds = useRef({});

  const share = useAction(shareTrailer);

  const pause = useAction(({ id }) => pauseListing(id), {
    refreshes,
    success: 'Paused. Booked trips go ahead.',
  });

  const resume = useAction(({ id }) => publishListing(id), {
    refreshes,
    success: 'Your listing is live again.',
  });

  const duplicate = useAction(
    async ({ id }) => {
      const copy = await duplicateListing(id, (copyIds.current[id] ??= newId()));
      delete copyIds.current[id];
      navigation.push('ListingEditor', { listingId: copy.id });
    },
    { refreshes, success: 'Copied to a new draft.' },
  );

  async function explainRefusal(listing, { message, trips }) {
    const wantsPause = await confirm({
      title: 'It can’t be deleted yet',
      message,
      content: <TripRows trips={trips} onOpen={answerQuestion} />,
      confirmLabel: listing.status === 'active' ? 'Pause it instead' : undefined,
    });
    if (wantsPause) await pause.run(listing);
  }

  const remove = useAction(
    async (listing) => {
      try {
        await deleteListing(listing.id);
      } catch (error) {
        if (error.trips) return explainRefusal(listing, error);
        // Not found means gone already, or a draft that never left the phone.
        if (error.status !== 404) throw error;
      }
      showSuccess('Deleted.');
      discardDraft(listing.id);
      return onRemoved?.();
    },
    { refreshes },
  );

  async function askThenRemove(listing) {
    const isDraft = listing.status === 'draft';
    const name = listing.title ? `“${listing.title}”` : 'It';
    const trips = ' Open requests are declined, and past trips stay in your history.';
    const agreed = await confirm({
      title: isDraft ? 'Delete this draft?' : 'Delete this listing?',
      message: `${name} can’t be brought back.${isDraft ? '' : trips}`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) await remove.run(listing);
  }

  return {
    share: share.run,
    pause: pause.run,
    resume: resume.run,
    duplicate: duplicate.run,
    remove: askThenRemove,
  };
}

export const useFleetHoursUpdate = (hours, options) =>
  useAction(() => applyHoursToAllListings(hours), { refreshes: LISTING_SUBJECTS, ...options });
